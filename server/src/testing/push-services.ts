// Stand-ins for Expo's push service and a browser's, from Expo's docs and RFCs 8030, 8291 and 8292.
import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  type ECDH,
  hkdfSync,
  randomBytes,
  randomUUID,
} from "node:crypto";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { gunzipSync } from "node:zlib";
import { serve } from "@hono/node-server";
import type { PushAddress } from "@orbit/contract/api/notifications";
import { type Context, Hono } from "hono";
import { jwtVerify } from "jose";
import { generateVAPIDKeys } from "web-push";

const ACCESS_TOKEN = "expo-access-token";
const MAX_BYTES = 4096;

export interface Device {
  address: PushAddress;
  /** What reached it, and everything that the service was told on the way. */
  shown: { title: string; body: string; path: string }[];
  raw: string[];
  /** Expo: the error of the next ticket, the error of every receipt, and the project that built the app. */
  ticketError?: string;
  receiptError?: string;
  project?: string;
  /** Web: the answer to the next push. */
  refusal?: { status: number; headers?: Record<string, string> };
}

function decrypt(body: Buffer, keys: ECDH, auth: Buffer): string {
  const [salt, senderKey, sealed] = [
    body.subarray(0, 16),
    body.subarray(21, 86),
    body.subarray(86),
  ];
  const info = Buffer.concat([Buffer.from("WebPush: info\0"), keys.getPublicKey(), senderKey]);
  const secret = Buffer.from(hkdfSync("sha256", keys.computeSecret(senderKey), auth, info, 32));
  const derive = (name: string, length: number): Buffer =>
    Buffer.from(hkdfSync("sha256", secret, salt, `Content-Encoding: ${name}\0`, length));
  const decipher = createDecipheriv("aes-128-gcm", derive("aes128gcm", 16), derive("nonce", 12));
  decipher.setAuthTag(sealed.subarray(-16));
  const padded = Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

async function jsonOf({ req }: Context): Promise<unknown> {
  const bytes = Buffer.from(await req.arrayBuffer());
  return JSON.parse(String(req.header("content-encoding") === "gzip" ? gunzipSync(bytes) : bytes));
}

export class PushStandIns {
  url = "";
  /** Statuses with which Expo answers its next requests. */
  readonly expoFailures: number[] = [];
  readonly #vapid = generateVAPIDKeys();
  readonly #devices = new Map<string, Device & { keys?: ECDH }>();
  readonly #tickets = new Map<string, Device>();
  #close = (): unknown => undefined;

  static async start(): Promise<PushStandIns> {
    const services = new PushStandIns();
    const app = new Hono()
      .use("/--/*", async (exchange, next) => {
        const authorized = exchange.req.header("authorization") === `Bearer ${ACCESS_TOKEN}`;
        const status = authorized ? services.expoFailures.shift() : 401;
        return status ? new Response("Not now", { status }) : next();
      })
      .post("/--/api/v2/push/send", (exchange) => services.#sendToPhones(exchange))
      .post("/--/api/v2/push/getReceipts", (exchange) => services.#receipts(exchange))
      .post("/web/:id", (exchange) => services.#sendToBrowser(exchange));
    const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
    await once(server, "listening");
    services.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    services.#close = () => server.close();
    return services;
  }

  /** Switches both services on. Expo's client reads its address from `process.env` when first loaded. */
  get environment(): Record<string, string> {
    return {
      ORBIT_EXPO_PUSH: "true",
      EXPO_BASE_URL: this.url,
      EXPO_ACCESS_TOKEN: ACCESS_TOKEN,
      VAPID_PUBLIC_KEY: this.#vapid.publicKey,
      VAPID_PRIVATE_KEY: this.#vapid.privateKey,
      VAPID_SUBJECT: "mailto:operator@example.org",
      ORBIT_WEB_PUSH_ORIGINS: this.url,
    };
  }

  newDevice(service: PushAddress["service"]): Device {
    const keys = createECDH("prime256v1");
    const p256dh = keys.generateKeys("base64url");
    const auth = randomBytes(16).toString("base64url");
    const address: PushAddress =
      service === "expo"
        ? { service, address: `ExponentPushToken[${randomUUID()}]` }
        : { service, address: `${this.url}/web/${randomUUID()}`, p256dh, auth };
    const device = { address, keys, shown: [], raw: [] };
    this.#devices.set(address.address, device);
    return device;
  }

  [Symbol.dispose](): void {
    this.#close();
  }

  async #sendToPhones(exchange: Context): Promise<Response> {
    type Message = { to: string; title: string; body: string; data: { path: string } };
    const messages = (await jsonOf(exchange)) as Message[];
    if (messages.length > 100)
      return exchange.json({ errors: [{ code: "PUSH_TOO_MANY_NOTIFICATIONS" }] }, 400);
    const tokens = messages.map(({ to }) => to);
    const details = Object.groupBy(tokens, (to) => this.#devices.get(to)?.project ?? "@us/orbit");
    if (Object.keys(details).length > 1)
      return exchange.json({ errors: [{ code: "PUSH_TOO_MANY_EXPERIENCE_IDS", details }] }, 400);

    const data = messages.map((message) => {
      const device = this.#devices.get(message.to);
      const raw = JSON.stringify(message);
      const error =
        raw.length > MAX_BYTES
          ? "MessageTooBig"
          : device
            ? device.ticketError
            : "DeviceNotRegistered";
      if (device) device.ticketError = undefined;
      if (error || !device)
        return { status: "error", message: `${message.to} failed`, details: { error } };
      device.raw.push(raw);
      if (!device.receiptError)
        device.shown.push({ title: message.title, body: message.body, ...message.data });
      const id = randomUUID();
      this.#tickets.set(id, device);
      return { status: "ok", id };
    });
    return exchange.json({ data });
  }

  async #receipts(exchange: Context): Promise<Response> {
    const { ids } = (await jsonOf(exchange)) as { ids: string[] };
    if (ids.length > 1000)
      return exchange.json({ errors: [{ code: "PUSH_TOO_MANY_RECEIPTS" }] }, 400);
    const receipts = ids.map((id) => {
      const error = this.#tickets.get(id)?.receiptError;
      return [id, error ? { status: "error", message: "", details: { error } } : { status: "ok" }];
    });
    return exchange.json({ data: Object.fromEntries(receipts) });
  }

  async #isSigned(authorization = ""): Promise<boolean> {
    const [, token = "", key] = /^vapid t=(\S+), ?k=(\S+)$/.exec(authorization) ?? [];
    const point = Buffer.from(this.#vapid.publicKey, "base64url");
    const [x, y] = [point.toString("base64url", 1, 33), point.toString("base64url", 33)];
    const publicKey = createPublicKey({ format: "jwk", key: { kty: "EC", crv: "P-256", x, y } });
    const claims = { audience: this.url, requiredClaims: ["exp", "sub"] };
    return jwtVerify(token, publicKey, claims).then(
      () => key === this.#vapid.publicKey,
      () => false,
    );
  }

  async #sendToBrowser({ req }: Context): Promise<Response> {
    const device = this.#devices.get(req.url);
    const body = Buffer.from(await req.arrayBuffer());
    const { authorization, ttl, topic = "", "content-encoding": encoding } = req.header();
    if (!device?.keys || device.address.service !== "web")
      return new Response(null, { status: 404 });
    if (!(await this.#isSigned(authorization))) return new Response(null, { status: 403 });
    if (!ttl || !/^[\w-]{0,32}$/.test(topic) || encoding !== "aes128gcm")
      return new Response(null, { status: 400 });
    if (body.length > MAX_BYTES) return new Response(null, { status: 413 });
    const { refusal } = device;
    device.refusal = undefined;
    if (refusal) return new Response(null, refusal);
    const text = decrypt(body, device.keys, Buffer.from(device.address.auth, "base64url"));
    device.raw.push(text + JSON.stringify(req.header()));
    device.shown.push(JSON.parse(text));
    return new Response(null, { status: 201 });
  }
}
