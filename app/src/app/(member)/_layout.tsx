import type { ReactNode } from "react";
import { Gate } from "@/features/shell/gate";

export const unstable_settings = { anchor: "(tabs)" };

export default function MemberLayout(): ReactNode {
  return <Gate admits="member" />;
}
