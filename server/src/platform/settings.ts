import { z } from "zod";
import { OperatorError } from "./operator-error.ts";

const list = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);
const key = z.string().regex(/^[0-9a-f]{64}$/i, "expected 64 hex digits");

/** Every setting, under the name of its environment variable. */
const schema = z.object({
  ORBIT_PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  ORBIT_HOST: z.string().default("127.0.0.1"),
  ORBIT_DATA: z.string().default("data"),
  ORBIT_PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  ORBIT_TRUSTED_PROXIES: list,
  ORBIT_LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  ORBIT_TOKEN_KEY: key.optional(),
  ORBIT_CONTACT_KEY: key.optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),

  ORBIT_OPERATOR_NAME: z.string().default("The operator of this server"),
  ORBIT_OPERATOR_CONTACT: z.string().optional(),
  ORBIT_TERMS_FILE: z.string().optional(),
  ORBIT_PRIVACY_FILE: z.string().optional(),
  ORBIT_INVITE_ONLY: z.stringbool().default(false),
  ORBIT_EMAIL_DOMAINS: list,

  TWILIO_ACCOUNT_SID: z.string().optional(),
  TWILIO_AUTH_TOKEN: z.string().optional(),
  TWILIO_FROM: z.string().optional(),
  TWILIO_URL: z.url().default("https://api.twilio.com"),
  ORBIT_SMS_COUNTRIES: list,
  ORBIT_CODES_PER_DAY: z.coerce.number().int().min(1).default(5000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  SMTP_FROM: z.string().optional(),

  ORBIT_EXPO_PUSH: z.stringbool().default(false),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  VAPID_PUBLIC_KEY: z.string().optional(),
  VAPID_PRIVATE_KEY: z.string().optional(),
  VAPID_SUBJECT: z.string().optional(),
});

export type Settings = z.output<typeof schema>;
export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map((issue) => `${issue.path[0]?.toString()}: ${issue.message}`).join("; "),
  );
}
