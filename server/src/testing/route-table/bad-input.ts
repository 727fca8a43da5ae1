import type { RawInput } from "@orbit/contract/client";
import type { Route } from "@orbit/contract/route";
import { z } from "zod";

export interface BadInput {
  field: string;
  input: RawInput;
}

const ENDLESS = "x".repeat(100_000);

/** In a union, only the fields of the shape that is being sent. */
function fieldsOf(schema: z.ZodType | undefined, valid: unknown): string[] {
  return Object.keys(schema instanceof z.ZodObject ? schema.shape : (valid ?? {}));
}

/** A valid input with one thing wrong at a time: each parameter, and each field of the query and body. */
export function spoil(route: Route, valid: RawInput): BadInput[] {
  const within = (
    part: "params" | "query" | "body",
    fields: string[],
    values: unknown[],
  ): BadInput[] =>
    fields.flatMap((field) =>
      values.map((value) => ({
        field,
        input: { ...valid, [part]: { ...(valid[part] as object), [field]: value } },
      })),
    );
  const query = fieldsOf(route.query, undefined);
  return [
    ...within("params", Object.keys(valid.params ?? {}), ["not valid!", "\0", "x".repeat(101)]),
    ...within("query", query, ["x".repeat(1000)]),
    ...within(
      "query",
      query.filter((field) => field === "cursor" || field === "limit"),
      ["\0", "1e99", "1e99~a", "0.5"],
    ),
    ...within("body", fieldsOf(route.body, valid.body), [[[true]], ENDLESS, 1e99]),
    ...(route.body ? [null, "text", [ENDLESS, ENDLESS, ENDLESS]] : []).map((body) => ({
      field: "body",
      input: { ...valid, body },
    })),
    ...(route.upload ? [new Uint8Array(), new Uint8Array(64)] : []).map((file) => ({
      field: "body",
      input: { ...valid, file },
    })),
  ];
}
