import { ApiError, isErrorCode } from "@orbit/contract/errors";
import type { z } from "zod";

/** For a union, the fault in whichever shape the input came closest to. */
function firstFault(issues: readonly z.core.$ZodIssue[]): z.core.$ZodIssue | undefined {
  const [issue] = issues;
  if (issue?.code !== "invalid_union") return issue;
  const missing = (faults: z.core.$ZodIssue[]): number =>
    faults.filter((fault) => fault.code === "invalid_type").length;
  const [closest = []] = issue.errors.toSorted((one, other) => missing(one) - missing(other));
  const fault = firstFault(closest);
  return fault ? { ...fault, path: [...issue.path, ...fault.path] } : issue;
}

/** The parsed input, or a refusal that names the field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path = [], message = "" } = firstFault(result.error.issues) ?? {};
  const field = path.join(".") || "body";
  throw isErrorCode(message)
    ? new ApiError(message, { field })
    : new ApiError("invalid", { field, message: `${field}: ${message}` });
}

/** No body reads as `{}`, so that a route whose fields are all optional needs none. */
export function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text || "{}");
  } catch {
    throw new ApiError("invalid", { field: "body", message: "body: This is not valid JSON." });
  }
}
