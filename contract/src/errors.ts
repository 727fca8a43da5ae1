import { z } from "zod";
import { accountErrors } from "./api/accounts.ts";
import { chatErrors } from "./api/chat.ts";
import { connectionErrors } from "./api/connections.ts";
import { contactErrors } from "./api/contacts.ts";
import { introductionErrors } from "./api/introductions.ts";
import { invitationErrors } from "./api/invitations.ts";
import { moderationErrors } from "./api/moderation.ts";
import { notificationErrors } from "./api/notifications.ts";
import { photoErrors } from "./api/photos.ts";
import { privacyErrors } from "./api/privacy.ts";
import { profileErrors } from "./api/profiles.ts";
import { safetyErrors } from "./api/safety.ts";
import { type ErrorDefinition, timestamp } from "./route.ts";
import { textErrors } from "./text.ts";

/** Every refusal, by code. A schema names its own problem by using one of these codes as its message. */
export const errors = {
  invalid: { status: 400, message: "That isn't valid." },
  unauthorized: { status: 401, message: "Please sign in again." },
  forbidden: { status: 403, message: "Action not allowed" },
  suspended: { status: 403, message: "This account is suspended." },
  profileIncomplete: { status: 403, message: "Finish your profile first." },
  notFound: { status: 404, message: "This isn't available." },
  tooLarge: { status: 413, message: "That is too large to send." },
  internal: { status: 500, message: "Something went wrong on the server. Please try again." },
  unavailable: { status: 503, message: "The server can't be reached right now. Please try again." },
  storageFull: {
    status: 507,
    message: "The server is out of space, so this wasn't saved. Please try again later.",
  },
  ...textErrors,
  ...accountErrors,
  ...invitationErrors,
  ...profileErrors,
  ...photoErrors,
  ...contactErrors,
  ...privacyErrors,
  ...connectionErrors,
  ...introductionErrors,
  ...chatErrors,
  ...safetyErrors,
  ...moderationErrors,
  ...notificationErrors,
} as const satisfies Record<string, ErrorDefinition>;

export type ErrorCode = keyof typeof errors;

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(errors, text);
}

export const errorBody = z
  .object({
    code: z.enum(Object.keys(errors) as ErrorCode[]),
    message: z.string(),
    field: z.string().optional().describe("The input at fault"),
    retryAt: timestamp.optional().describe("When the same call can next succeed"),
  })
  .meta({ id: "Error" });
export type ErrorBody = z.infer<typeof errorBody>;

/** A refusal: thrown by the server's rules, and again by the client that receives it. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: ErrorDefinition["status"];
  readonly field: string | undefined;
  readonly retryAt: number | undefined;

  constructor(code: ErrorCode, { message, field, retryAt }: Partial<Omit<ErrorBody, "code">> = {}) {
    super(message ?? (field ? `${field}: ${errors[code].message}` : errors[code].message));
    this.code = code;
    this.status = errors[code].status;
    this.field = field;
    this.retryAt = retryAt;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, field: this.field, retryAt: this.retryAt };
  }
}
