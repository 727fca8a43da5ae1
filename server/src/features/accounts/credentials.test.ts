import { accountRoutes } from "@orbit/contract/api/accounts";
import { expect, test } from "vitest";
import { gridOf, share } from "#testing/contacts";
import { nextPhone } from "#testing/members";
import {
  anotherCode,
  confirmed,
  enter,
  enterByCode,
  PASSWORD,
  printedCode,
} from "#testing/sign-in";
import { startTestServer } from "#testing/test-server";

const email = "ana@example.com";

test("a new number takes over sign-in and matching, once a code proves it", async () => {
  const server = await startTestServer();
  const [ana, hasOld, hasNew] = await server.joinAll("Ana", "Ben", "Cleo");
  const phone = nextPhone();
  await share(hasOld, ana.phone);
  await share(hasNew, phone);
  const fresh = await confirmed(server, ana, { phone: ana.phone });
  const code = await printedCode(server, { phone });
  await expect(
    ana.call(accountRoutes.setPhone, { body: { ...fresh, phone, code: anotherCode(code) } }),
  ).rejects.toMatchObject({ code: "wrongCode", field: "code" });
  expect(await gridOf(hasNew)).toHaveLength(0);

  await ana.call(accountRoutes.setPhone, { body: { ...fresh, phone, code } });
  expect(await gridOf(hasOld)).toHaveLength(0);
  expect(await gridOf(hasNew)).toHaveLength(1);
  expect((await enterByCode(server, { phone })).id).toBe(ana.id);
  expect((await enterByCode(server, { phone: ana.phone })).id).not.toBe(ana.id);
});

test("a number or email belongs to one account, which only its holder learns", async () => {
  const server = await startTestServer();
  const ben = await server.join("Ben");
  const ana = await enterByCode(server, { email });
  const { phone } = ben;
  const fresh = await confirmed(server, ben, { phone });
  const code = await printedCode(server, { phone });
  const claim = (code: string) =>
    ana.call(accountRoutes.setPhone, { body: { phone, code, notMine: true } });
  await expect(claim(anotherCode(code))).rejects.toMatchObject({ code: "wrongCode" });
  await expect(claim(code)).rejects.toMatchObject({ code: "numberTaken" });
  await expect(
    ben.call(accountRoutes.setEmail, {
      body: { ...fresh, email, code: await printedCode(server, { email }) },
    }),
  ).rejects.toMatchObject({ code: "emailTaken" });
});

test("a phone account adds an email, is found by it, and can then have a password", async () => {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  await share(ben, email);
  const fresh = await confirmed(server, ana, { phone: ana.phone });
  const setPassword = () =>
    ana.call(accountRoutes.setPassword, { body: { ...fresh, password: PASSWORD } });
  await expect(setPassword()).rejects.toMatchObject({ code: "emailNeeded" });

  await ana.call(accountRoutes.setEmail, {
    body: { ...fresh, email, code: await printedCode(server, { email }) },
  });
  expect(await gridOf(ben)).toHaveLength(1);
  await expect(enter(server, { email, password: "" })).rejects.toMatchObject({
    code: "wrongPassword",
  });
  await setPassword();
  expect((await enter(server, { email, password: PASSWORD })).id).toBe(ana.id);
});

test("changing a password signs the other devices out", async () => {
  const server = await startTestServer();
  const ana = await enterByCode(server, { email });
  const other = await enter(server, { email, password: PASSWORD });
  const password = "a kettle full of stars";
  const fresh = await ana.call(accountRoutes.confirm, { body: { password: PASSWORD } });
  await ana.call(accountRoutes.setPassword, { body: { ...fresh, password } });
  await ana.call(accountRoutes.me);
  await expect(other.call(accountRoutes.me)).rejects.toMatchObject({ code: "unauthorized" });
  await expect(enter(server, { email, password: PASSWORD })).rejects.toMatchObject({ status: 401 });
  await enter(server, { email, password });
});
