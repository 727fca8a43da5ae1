import type { ReactNode } from "react";
import { Gate } from "@/features/shell/gate";

export default function SuspendedLayout(): ReactNode {
  return <Gate admits="suspended" />;
}
