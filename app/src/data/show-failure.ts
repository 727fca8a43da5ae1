import { toast } from "@/device/toast";
import { describeError } from "./describe-error";

export function showFailure(error: unknown): void {
  toast.error(describeError(error));
}
