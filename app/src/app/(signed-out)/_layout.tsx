import type { ReactNode } from "react";
import { Gate } from "@/features/shell/gate";

export default function SignedOutLayout(): ReactNode {
  return <Gate admits="signedOut" />;
}
