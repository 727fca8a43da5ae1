import { isErrorCode } from "@orbit/contract/errors";
import { z } from "zod";
import { t } from "./index";

function genericSentence(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case "too_big": {
      const count = Number(issue.maximum);
      return t(issue.origin === "string" ? "common.issues.tooLong" : "common.issues.tooMany", {
        count,
      });
    }
    case "too_small": {
      const count = Number(issue.minimum);
      if (issue.origin !== "string") return t("common.issues.tooFew", { count });
      return count > 1 ? t("common.issues.tooShort", { count }) : t("common.issues.missing");
    }
    case "invalid_type":
      return t(issue.input == null ? "common.issues.missing" : "common.issues.invalid");
    case "invalid_value":
      return t("common.issues.choose");
    case "invalid_format":
      if (issue.format === "email") return t("common.issues.email");
      return t(issue.format === "date" ? "common.issues.date" : "common.issues.invalid");
    default:
      return t("common.issues.invalid");
  }
}

z.config({ customError: genericSentence });

/** The sentence for a zod issue or a form field's error, whose message may be an error code. */
export function describeIssue(issue: { message?: string } | undefined): string | undefined {
  const message = issue?.message;
  return message && isErrorCode(message) ? t(`errors.${message}`) : message;
}
