import { z } from "zod";
import { emailAddress } from "../contact-hash.ts";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { line } from "../text.ts";
import { MINUTE } from "../time.ts";
import { findability } from "./privacy.ts";

export const accountLimits = { codeDigits: 6, codeLifeMs: 10 * MINUTE, codeTries: 5 } as const;

export const accountErrors = {
  wrongCode: { status: 401, message: "That code is wrong or has expired." },
  wrongPassword: { status: 401, message: "That email and password don't match." },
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

const phone = z.string().max(100);
const code = z.string().max(20);
const password = z.string().max(1024);
const deviceName = line(60).optional();

const credentials = z.union([
  z.object({ phone, code, deviceName }),
  z.object({ email: emailAddress, password, code: code.optional(), deviceName }),
]);
export type Credentials = z.input<typeof credentials>;

const session = z.object({ token: z.string(), userId: id });
export type Session = z.infer<typeof session>;

const device = z.object({ id, name: z.string(), lastSeenAt: timestamp, current: z.boolean() });

export const accountRoutes = {
  sendCode: {
    method: "POST",
    path: "/session/code",
    access: "public",
    summary: "Send a one-time code",
    body: z.union([z.object({ phone }), z.object({ email: emailAddress })]),
  },
  signIn: {
    method: "POST",
    path: "/session",
    access: "public",
    summary: "Sign in, or sign up",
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
  setPhone: {
    method: "PUT",
    path: "/me/phone",
    access: "active",
    summary: "Add or change your number",
    body: z.object({ phone, code }),
  },
  devices: {
    method: "GET",
    path: "/me/devices",
    access: "active",
    summary: "List your signed-in devices",
    query: pageQuery,
    reply: pageOf(device),
  },
} as const satisfies Record<string, Route>;
