import { z } from "zod";
import { OperatorError } from "./operator-error.ts";

const text = z.string().optional();
const list = z
  .string()
  .transform((items) => items.split(/[\s,]+/).filter(Boolean))
  .default([]);
const yesOrNo = z.stringbool("expected true or false").default(false);
const key = z.string().regex(/^[0-9a-f]{64}$/i, "expected 64 hex digits");

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `expected a whole number from ${min} to ${max}`;
  return z.coerce.number(error).refine((n) => Number.isInteger(n) && n >= min && n <= max, error);
}

function address(...schemes: string[]): z.ZodURL {
  const starts = schemes.map((name) => `${name}://`);
  return z.url({
    protocol: new RegExp(`^(${schemes.join("|")})$`),
    error: ({ input }) =>
      starts.some((start) => String(input).startsWith(start))
        ? "expected a valid address, with any # / ? in a password written as %23 %2F %3F"
        : `expected an address that starts with ${starts.join(" or ")}`,
  });
}

const web = address("https", "http");
const base = web.transform((url) => url.replace(/\/+$/, ""));
/** The web app works only at the top of a host. */
const origin = web
  .transform((url) => new URL(url))
  .refine((url) => /^\/+$/.test(url.pathname), "expected an address with no path")
  .transform((url) => url.origin);
const domain = z
  .string()
  .refine(
    (name) => z.regexes.domain.test(name.replace(/^@/, "")),
    "expected whole domains, such as example.edu",
  );

/** Every setting, under the name of its environment variable. Each has a row in docs/settings.md. */
const schema = z.object({
  ORBIT_PORT: wholeNumber(0, 65535).default(8080),
  ORBIT_HOST: z.string().default("127.0.0.1"),
  ORBIT_DATA: z.string().default("data"),
  ORBIT_PUBLIC_URL: origin.optional(),
  ORBIT_TRUSTED_PROXIES: list,
  ORBIT_LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  ORBIT_METRICS_TOKEN: z
    .string()
    .regex(/^[\w.~+/-]{16,}=*$/, "expected at least 16 letters or digits")
    .optional(),
  ORBIT_TOKEN_KEY: key.optional(),
  ORBIT_CONTACT_KEY: key.optional(),

  DATABASE_URL: address("postgres", "postgresql").optional(),
  S3_BUCKET_URL: base.optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: text,
  S3_SECRET_ACCESS_KEY: text,

  ORBIT_OPERATOR_NAME: z.string().default("The operator of this server"),
  ORBIT_OPERATOR_CONTACT: text,
  ORBIT_TERMS_FILE: text,
  ORBIT_PRIVACY_FILE: text,
  ORBIT_INVITE_ONLY: yesOrNo,
  ORBIT_EMAIL_DOMAINS: list.pipe(z.array(domain)),

  TWILIO_ACCOUNT_SID: text,
  TWILIO_AUTH_TOKEN: text,
  TWILIO_FROM: text,
  TWILIO_URL: base.default("https://api.twilio.com"),
  ORBIT_SMS_COUNTRIES: list,
  ORBIT_CODES_PER_DAY: wholeNumber(1, 1_000_000_000).default(5000),
  SMTP_URL: address("smtps", "smtp").optional(),
  SMTP_FROM: z.string().includes("@", "expected an email address").optional(),

  ORBIT_EXPO_PUSH: yesOrNo,
  EXPO_ACCESS_TOKEN: text,
  VAPID_PUBLIC_KEY: text,
  VAPID_PRIVATE_KEY: text,
  VAPID_SUBJECT: text,
  ORBIT_WEB_PUSH_ORIGINS: list.pipe(z.array(web.transform((url) => new URL(url).origin))),
});

export type Settings = z.output<typeof schema>;
export type Environment = Record<string, string | undefined>;

export const settingNames = schema.keyof().options;

/** Settings that are of no use without each other. */
const groups: (keyof Settings)[][] = [
  ["S3_BUCKET_URL", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
  ["TWILIO_ACCOUNT_SID", "TWILIO_AUTH_TOKEN", "TWILIO_FROM"],
  ["SMTP_URL", "SMTP_FROM"],
  ["VAPID_PUBLIC_KEY", "VAPID_PRIVATE_KEY", "VAPID_SUBJECT"],
];

function gapsIn(settings: Settings): string[] {
  const gaps = groups.flatMap((group) => {
    const given = group.find((name) => settings[name]);
    const missing = group.filter((name) => !settings[name]);
    return given && missing.length > 0 ? [`${given} also needs ${missing.join(" and ")}`] : [];
  });
  const isShared = settings.DATABASE_URL && settings.S3_BUCKET_URL;
  if (isShared && !(settings.ORBIT_TOKEN_KEY && settings.ORBIT_CONTACT_KEY)) {
    gaps.push(
      "PostgreSQL with S3 needs ORBIT_TOKEN_KEY and ORBIT_CONTACT_KEY, so that all machines share them: use what token.key and contact.key hold, if you have those",
    );
  }
  return gaps;
}

/** `labels` gives the names by which to report settings that came from flags. */
export function readSettings(environment: Environment, labels: Environment = {}): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  const problems = data
    ? gapsIn(data)
    : error.issues.map(
        ({ path: [name], message }) => `${labels[String(name)] ?? String(name)}: ${message}`,
      );
  if (!data || problems.length > 0) throw new OperatorError(problems.join("; "));
  return data;
}
