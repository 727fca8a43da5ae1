import { z } from "zod";
import { emailAddress } from "../contact-hash.ts";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { line } from "../text.ts";
import { DAY, HOUR, MINUTE } from "../time.ts";
import { findability } from "./privacy.ts";

export const accountLimits = {
  codeDigits: 6,
  codeLifeMs: 10 * MINUTE,
  codeTries: 5,
  codeGapMs: MINUTE,
  /** A day, to one number or email from one network address. */
  codesPerPair: 5,
  /** A day, to one number or email. */
  codesPerRecipient: 20,
  /** The parts of the server's daily cap that one network address, and all unfamiliar devices, may use. */
  codeShareOfNetwork: 0.4,
  codeShareOfStrangers: 0.8,
  /** A day, to a member from an address that has used up its share. */
  spareCodes: 2,

  /** NIST SP 800-63B-4's least length for a password that is the only factor. */
  passwordMin: 15,
  passwordMax: 256,
  passwordWindowMs: 15 * MINUTE,
  /** Failures in a window: for one email from one network address, and for that address in all. */
  passwordFailuresPerPair: 10,
  passwordFailuresPerNetwork: 300,
  /** A day, for one email from an address that is past its limit. */
  sparePasswordFailures: 3,
  /** Failures in a day for one email, and the part of them that one network address may cause. */
  passwordFailuresPerDay: 100,
  passwordFailuresPerPairPerDay: 30,

  /** How long fresh proof lets one device change the ways to sign in. */
  confirmationLifeMs: 15 * MINUTE,

  devices: 50,
  deviceName: 60,
  lastSeenStepMs: HOUR,
  familiarMs: 90 * DAY,
  idleMs: 90 * DAY,
  birthDateTries: 5,
  orphanKeptMs: 90 * DAY,
} as const;

export const accountErrors = {
  notANumber: {
    status: 400,
    message: "That isn't a phone number we recognise. Try it with + and its country code.",
  },
  severalNumbers: { status: 400, message: "That is more than one number. Enter just yours." },
  phoneOff: { status: 403, message: "This community doesn't use phone numbers. Use your email." },
  emailOff: { status: 403, message: "This community can't send email. Use your phone number." },
  countryNotServed: { status: 403, message: "This community can't text numbers in that country." },
  undeliverable: { status: 400, message: "A code can't be delivered there. Check it for typos." },
  codeNotSent: { status: 502, message: "The code couldn't be sent. Please try again." },
  codeTooSoon: { status: 429, message: "A code was just sent. Wait a minute to get another." },
  codeLimit: { status: 429, message: "Too many codes have been asked for today." },
  wrongCode: { status: 401, message: "That code is wrong or has expired." },
  wrongPassword: { status: 401, message: "That email and password don't match." },
  wrongCurrentPassword: { status: 403, message: "That isn't your current password." },
  notOnAccount: { status: 403, message: "That isn't the number or email on this account." },
  confirmationNeeded: { status: 403, message: "Confirm that it's you first." },
  passwordLimit: { status: 429, message: "Too many wrong passwords. Wait, or reset it by email." },
  passwordShort: {
    status: 400,
    message: `Use at least ${accountLimits.passwordMin} characters. A few unrelated words work well.`,
  },
  passwordGuessable: {
    status: 400,
    message: "That password is too easy to guess. Try a few unrelated words.",
  },
  emailNeeded: { status: 409, message: "Add an email before you set a password." },
  numberTaken: { status: 409, message: "That number has its own account. Sign in with it there." },
  emailTaken: { status: 409, message: "That email has its own account. Sign in with it there." },
  numberIdle: { status: 409, message: "This number's account hasn't been used for a while." },
  wrongBirthDate: { status: 403, message: "That isn't the birth date on this account." },
  birthDateLimit: {
    status: 403,
    message: "Too many wrong dates. If the account is yours, use its email or ask the operator.",
  },
} as const satisfies Record<string, ErrorDefinition>;

const me = z.object({
  id,
  role: z.enum(["member", "moderator"]),
  status: z.enum(["active", "suspended"]),
  profileComplete: z.boolean(),
  phoneCountry: z
    .string()
    .nullable()
    .describe("The country of the verified number, or null without one"),
  email: z.string().nullable(),
  hasPassword: z.boolean(),
  findability,
  paused: z.boolean(),
});
export type Me = z.infer<typeof me>;

const byPhone = z.object({
  phone: z.string().max(100),
  region: z.string().max(3).optional().describe("The country of a number without +, such as US"),
});
const byEmail = z.object({ email: emailAddress });

/** Spaces and dashes, as a pasted code may have, are dropped. */
const code = z
  .string()
  .max(20)
  .overwrite((text) => text.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}]/gu, ""));
const verifier = id
  .optional()
  .describe(
    "A lasting secret of the device. A code that was asked for with one works only with it",
  );
const proof = { code, verifier };
export type Proof = { code: string; verifier?: string | undefined };

const password = z.string().max(4 * accountLimits.passwordMax);

/** NIST counts each code point as a character. */
export const newPassword = password
  .refine((text) => [...text].length >= accountLimits.passwordMin, "passwordShort")
  .refine((text) => [...text].length <= accountLimits.passwordMax, "tooLarge");

const notMine = z.boolean().optional().describe("Frees the number from an idle account");
const arrival = {
  deviceName: line(accountLimits.deviceName).optional(),
  invitation: id.optional().describe("The code of an invitation link"),
};

const credentials = z.union([
  byPhone.extend({
    ...proof,
    ...arrival,
    birthDate: z.iso.date().optional().describe("Opens an idle account"),
    notMine,
  }),
  byEmail.extend({
    password,
    code: code.optional().describe("With a code, the password is set and not checked"),
    verifier,
    ...arrival,
  }),
]);
export type Credentials = z.input<typeof credentials>;

const freshProof = z.union([byPhone.extend(proof), byEmail.extend(proof), z.object({ password })]);
export type FreshProof = z.input<typeof freshProof>;

const confirmation = z.string().max(500).optional().describe("From `POST /me/confirmation`");

const session = z.object({ token: z.string(), userId: id });
export type Session = z.infer<typeof session>;

const device = z.object({ id, name: z.string(), lastSeenAt: timestamp, current: z.boolean() });
export type Device = z.infer<typeof device>;

export const accountRoutes = {
  sendCode: {
    method: "POST",
    path: "/session/code",
    access: "public",
    summary: "Send a one-time code",
    body: z.union([byPhone.extend({ verifier }), byEmail.extend({ verifier })]),
    reply: z.object({
      membersOnly: z
        .literal(true)
        .optional()
        .describe(
          "Too many were asked for from here, so a code goes out only if there is an account",
        ),
    }),
  },
  signIn: {
    method: "POST",
    path: "/session",
    access: "public",
    summary: "Sign in, sign up, or reset a password",
    body: credentials,
    reply: session,
  },
  signOut: {
    method: "DELETE",
    path: "/session",
    access: "signedIn",
    summary: "Sign this device out",
  },
  me: { method: "GET", path: "/me", access: "signedIn", summary: "Read your account", reply: me },
  confirm: {
    method: "POST",
    path: "/me/confirmation",
    access: "active",
    summary:
      "Prove again that the account is yours, by its password or a code to its number or email",
    body: freshProof,
    reply: z.object({ confirmation: z.string() }),
  },
  setPhone: {
    method: "PUT",
    path: "/me/phone",
    access: "active",
    summary:
      "Add or change your number. Only a first number during onboarding needs no confirmation",
    body: byPhone.extend({ ...proof, notMine, confirmation }),
  },
  setEmail: {
    method: "PUT",
    path: "/me/email",
    access: "active",
    summary: "Add or change your email",
    body: byEmail.extend({ ...proof, confirmation }),
  },
  setPassword: {
    method: "PUT",
    path: "/me/password",
    access: "active",
    summary: "Set or change your password, and sign your other devices out",
    body: z.object({ password: newPassword, confirmation }),
  },
  devices: {
    method: "GET",
    path: "/me/devices",
    access: "active",
    summary: "List your signed-in devices",
    query: pageQuery,
    reply: pageOf(device),
  },
  signOutDevice: {
    method: "DELETE",
    path: "/me/devices/:id",
    access: "active",
    summary: "Sign one of your devices out",
  },
  signOutOthers: {
    method: "DELETE",
    path: "/me/devices",
    access: "active",
    summary: "Sign all your other devices out",
  },
} as const satisfies Record<string, Route>;
