import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export interface Delivery {
  to: string;
  text: string;
}

export interface StandIn<Failure> extends AsyncDisposable {
  /** The settings that point a server at it. */
  readonly env: Record<string, string>;
  readonly delivered: Delivery[];
  /** Each of these answers one coming message, in order. */
  readonly failures: Failure[];
}

export function lastCode({ delivered }: { delivered: Delivery[] }): string {
  return /(\d{6}) is your Orbit code/.exec(delivered.at(-1)?.text ?? "")?.[1] ?? "";
}

type TwilioFailure = { status: number; code: number } | "hangUp";

const SID = `AC${"1".repeat(32)}`;
const TOKEN = "twilio-test-token";

function twilioFault(request: IncomingMessage, form: URLSearchParams): TwilioFailure | undefined {
  const { method, url, headers } = request;
  if (headers.authorization !== `Basic ${btoa(`${SID}:${TOKEN}`)}`)
    return { status: 401, code: 20003 };
  if (method !== "POST" || url !== `/2010-04-01/Accounts/${SID}/Messages.json`)
    return { status: 404, code: 20404 };
  const isForm = headers["content-type"]?.startsWith("application/x-www-form-urlencoded");
  if (!isForm || !form.get("To")) return { status: 400, code: 21604 };
  if (!/^\+[1-9]\d{1,14}$/.test(form.get("To") ?? "")) return { status: 400, code: 21211 };
  if (!form.get("From") && !form.get("MessagingServiceSid")) return { status: 400, code: 21603 };
  if (form.get("From")?.startsWith("MG")) return { status: 400, code: 21212 };
  if (!form.get("Body")) return { status: 400, code: 21602 };
}

/** Twilio's Messages API, as its documentation describes it. */
export async function startTwilio(): Promise<
  StandIn<TwilioFailure> & { forms: URLSearchParams[] }
> {
  const [delivered, failures, forms]: [Delivery[], TwilioFailure[], URLSearchParams[]] = [
    [],
    [],
    [],
  ];
  const server = createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request));
    forms.push(form);
    const fault = twilioFault(request, form) ?? failures.shift();
    if (fault === "hangUp") return void response.destroy();
    const to = form.get("To") ?? "";
    if (!fault) delivered.push({ to, text: form.get("Body") ?? "" });
    const reply = fault ? { ...fault, message: `Cannot send to ${to}` } : { to, status: "queued" };
    response.writeHead(fault?.status ?? 201, { "content-type": "application/json" });
    response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const env = {
    TWILIO_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    TWILIO_ACCOUNT_SID: SID,
    TWILIO_AUTH_TOKEN: TOKEN,
    TWILIO_FROM: "+12025550199",
  };
  return {
    env,
    delivered,
    failures,
    forms,
    [Symbol.asyncDispose]: () => server[Symbol.asyncDispose](),
  };
}

/** A real SMTP server that wants a password. A failure is its reply code for a recipient. */
export async function startSmtp(): Promise<StandIn<number>> {
  const [delivered, failures]: [Delivery[], number[]] = [[], []];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    onRcptTo({ address }, _, done) {
      const responseCode = failures.shift();
      done(responseCode ? Object.assign(new Error(`Not for ${address}`), { responseCode }) : null);
    },
    async onData(stream, { envelope }, done) {
      delivered.push({
        to: envelope.rcptTo.map((to) => to.address).join(),
        text: await text(stream),
      });
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.server.address() as AddressInfo;
  const env = {
    SMTP_URL: `smtp://orbit:p%40ss@127.0.0.1:${port}`,
    SMTP_FROM: "Orbit <codes@example.org>",
  };
  return {
    env,
    delivered,
    failures,
    [Symbol.asyncDispose]: () => new Promise((done) => server.close(done)),
  };
}
