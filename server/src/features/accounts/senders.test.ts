import { accountRoutes } from "@orbit/contract/api/accounts";
import { serviceRoutes } from "@orbit/contract/api/service";
import { MINUTE } from "@orbit/contract/time";
import { describe, expect, test } from "vitest";
import { readSettings } from "#platform/settings";
import { lastCode, startSmtp, startTwilio } from "#testing/senders";
import {
  type Address,
  confirmed,
  enter,
  enterByCode,
  PASSWORD,
  printedCode,
} from "#testing/sign-in";
import { startTestServer, type TestServer } from "#testing/test-server";
import { checkSignInSettings } from "./check-settings.ts";

const phone = "+12015550123";
const email = "ana@example.com";

const ask = (server: TestServer, body: Address) =>
  server.anonymous(accountRoutes.sendCode, { body });

describe("Twilio", () => {
  test("texts the code, prints nothing, and leaves email off", async () => {
    await using twilio = await startTwilio();
    const server = await startTestServer({ environment: twilio.env });
    await ask(server, { phone: "+1 (201) 555-0123" });
    expect(twilio.delivered).toMatchObject([{ to: phone }]);
    expect(twilio.forms[0]?.get("ValidityPeriod")).toBe("600");
    await enter(server, { phone, code: lastCode(twilio) });

    await expect(ask(server, { email })).rejects.toMatchObject({ code: "emailOff" });
    const { channels } = await server.anonymous(serviceRoutes.config);
    expect(channels).toEqual({ phone: "sent", email: "off" });
    expect(server.printed).toEqual([]);
  });

  test("a 429 is tried again, and nothing else is", async () => {
    await using twilio = await startTwilio();
    const server = await startTestServer({ environment: twilio.env });
    twilio.failures.push({ status: 429, code: 20429 });
    await ask(server, { phone });
    expect([twilio.forms.length, twilio.delivered.length]).toEqual([2, 1]);

    twilio.failures.push({ status: 500, code: 20500 });
    await expect(ask(server, { phone: "+12015550124" })).rejects.toMatchObject({ status: 502 });
    expect(twilio.forms).toHaveLength(3);
  });

  test("a failure can be retried at once, keeps the last code, and logs no number", async () => {
    await using twilio = await startTwilio();
    const server = await startTestServer({ environment: twilio.env });
    await ask(server, { phone });
    server.clock.advance(MINUTE);
    for (let count = 0; count < 6; count++) {
      twilio.failures.push(count % 2 ? "hangUp" : { status: 503, code: 20503 });
      await expect(ask(server, { phone })).rejects.toMatchObject({ code: "codeNotSent" });
    }
    twilio.failures.push({ status: 400, code: 21614 });
    await expect(ask(server, { phone })).rejects.toMatchObject({
      code: "undeliverable",
      field: "phone",
    });
    await enter(server, { phone, code: lastCode(twilio) });
    await ask(server, { phone });
    expect(server.logged.join()).toContain("20503");
    expect(server.logged.join()).not.toContain("5550123");
  });

  test("by default texts stay in the sender's country, and never go to premium numbers", async () => {
    await using twilio = await startTwilio();
    const server = await startTestServer({ environment: twilio.env });
    for (const abroad of ["+447400123456", "+18762101234"])
      await expect(ask(server, { phone: abroad })).rejects.toMatchObject({
        code: "countryNotServed",
      });
    await expect(ask(server, { phone: "+19002345678" })).rejects.toMatchObject({
      code: "undeliverable",
    });
    expect(twilio.forms).toEqual([]);
  });

  test("a messaging service sends to the listed countries", async () => {
    await using twilio = await startTwilio();
    const TWILIO_FROM = `MG${"2".repeat(32)}`;
    const environment = { ...twilio.env, TWILIO_FROM, ORBIT_SMS_COUNTRIES: "gb, IE" };
    const server = await startTestServer({ environment });
    await ask(server, { phone: "+447400123456" });
    await expect(ask(server, { phone })).rejects.toMatchObject({ code: "countryNotServed" });
    expect(twilio.forms.map((form) => form.get("MessagingServiceSid"))).toEqual([TWILIO_FROM]);
  });
});

describe("SMTP", () => {
  test("mails the code, prints nothing, and leaves numbers off", async () => {
    await using smtp = await startSmtp();
    const server = await startTestServer({ environment: smtp.env });
    await ask(server, { email });
    expect(smtp.delivered).toEqual([
      { to: email, text: expect.stringContaining("From: Orbit <codes@example.org>") },
    ]);
    await enter(server, { email, password: PASSWORD, code: lastCode(smtp) });
    await expect(ask(server, { phone })).rejects.toMatchObject({ code: "phoneOff" });
    expect(server.printed).toEqual([]);
  });

  test("tells a passing failure from a wrong address, and logs neither address", async () => {
    await using smtp = await startSmtp();
    const server = await startTestServer({ environment: smtp.env });
    smtp.failures.push(451, 550);
    await expect(ask(server, { email })).rejects.toMatchObject({ code: "codeNotSent" });
    await expect(ask(server, { email })).rejects.toMatchObject({
      code: "undeliverable",
      field: "email",
    });
    await ask(server, { email });
    expect(server.logged.join()).not.toContain(email);
  });
});

describe("at start", () => {
  const twilio = { TWILIO_ACCOUNT_SID: "AC1", TWILIO_AUTH_TOKEN: "t", TWILIO_FROM: "+12025550199" };
  const smtp = { SMTP_URL: "smtp://127.0.0.1:1", SMTP_FROM: "codes@example.org" };
  const startWith = ({ context }: TestServer, environment: Record<string, string>) =>
    checkSignInSettings({ ...context, settings: readSettings(environment) });

  test.each([
    [{ TWILIO_ACCOUNT_SID: "AC1" }, "TWILIO_AUTH_TOKEN"],
    [{ SMTP_URL: smtp.SMTP_URL }, "SMTP_FROM"],
    [{ ...twilio, TWILIO_FROM: "Orbit" }, "ORBIT_SMS_COUNTRIES"],
    [{ ...twilio, ORBIT_SMS_COUNTRIES: "UK" }, "ORBIT_SMS_COUNTRIES"],
    [{ ...twilio, ORBIT_EMAIL_DOMAINS: "example.edu" }, "SMTP_URL"],
    [{ ORBIT_TRUSTED_PROXIES: "my-proxy" }, "ORBIT_TRUSTED_PROXIES"],
  ])("%o is refused, naming %s", async (environment, named) => {
    await expect(startTestServer({ environment })).rejects.toThrow(named);
  });

  test("settings that take away someone's only way in are refused", async () => {
    const server = await startTestServer();
    await enterByCode(server, { email: "has-a-password@example.com" });
    const ana = await enterByCode(server, { phone: "+447400123456" });
    await expect(startWith(server, smtp)).rejects.toThrow(
      /1 member with no way to sign in.*Twilio/,
    );
    await expect(startWith(server, twilio)).rejects.toThrow("Add GB to ORBIT_SMS_COUNTRIES");
    await startWith(server, { ...twilio, ORBIT_SMS_COUNTRIES: "GB" });

    const fresh = await confirmed(server, ana, { phone: "+447400123456" });
    await ana.call(accountRoutes.setEmail, {
      body: { ...fresh, email, code: await printedCode(server, { email }) },
    });
    await startWith(server, smtp);
    await expect(startWith(server, twilio)).rejects.toThrow("1 member");
    await ana.call(accountRoutes.setPassword, { body: { ...fresh, password: PASSWORD } });
    await startWith(server, twilio);
  });
});
