import { accountLimits, accountRoutes } from "@orbit/contract/api/accounts";
import type { Client } from "@orbit/contract/client";
import { DAY, MINUTE } from "@orbit/contract/time";
import { describe, expect, test } from "vitest";
import { nextPhone } from "#testing/members";
import { lastCode, startSmtp, startTwilio } from "#testing/senders";
import { enter, enterByCode, PASSWORD, visitorAt } from "#testing/sign-in";
import { startTestServer } from "#testing/test-server";

const phone = "+13015550123";
const email = "ana@example.com";
const verifier = "her-own-device";
const behindProxy = { ORBIT_TRUSTED_PROXIES: "127.0.0.1, 10.0.0.0/8" };

const outcome = (call: Promise<unknown>) =>
  call.then(
    () => "ok",
    (error) => error.code,
  );
const ask = (client: Client, to = phone, verifier?: string) =>
  outcome(client(accountRoutes.sendCode, { body: { phone: to, verifier } }));

describe("codes", () => {
  test("are a minute apart and five a day, even in a burst, and say when to return", async () => {
    const server = await startTestServer();
    const burst = await Promise.all([1, 2, 3].map(() => ask(server.anonymous)));
    expect(burst.sort()).toEqual(["codeTooSoon", "codeTooSoon", "ok"]);
    for (let count = 1; count < 5; count++) {
      server.clock.advance(MINUTE);
      expect(await ask(server.anonymous)).toBe("ok");
    }
    const refusal = await server
      .anonymous(accountRoutes.sendCode, { body: { phone } })
      .catch((error) => error);
    expect(refusal).toMatchObject({ code: "codeLimit", status: 429 });
    server.clock.advance(refusal.retryAt - server.clock.now());
    expect(await ask(server.anonymous)).toBe("ok");
  });

  test("strangers who use up a number's cap do not lock its member out", async () => {
    const server = await startTestServer({ environment: behindProxy });
    const home = visitorAt(server, "198.51.100.7");
    const ana = await enterByCode(server, { phone }, { verifier }, home);
    const outcomes = [];
    for (let index = 0; index <= accountLimits.codesPerRecipient; index++)
      outcomes.push(await ask(visitorAt(server, `203.0.113.${index}`)));
    expect(outcomes.slice(-2)).toEqual(["ok", "codeLimit"]);
    expect((await enterByCode(server, { phone }, { verifier }, home)).id).toBe(ana.id);
  });

  test("a stranger on a member's own network does not stop a device that she has used", async () => {
    const server = await startTestServer();
    const ana = await enterByCode(server, { phone }, { verifier });
    await enterByCode(server, { phone: nextPhone() }, { verifier: "the-stranger" });
    for (let count = 0; count < accountLimits.codesPerPair; count++) {
      await ask(server.anonymous, phone, "the-stranger");
      server.clock.advance(MINUTE);
    }
    expect(await ask(server.anonymous, phone, "the-stranger")).toBe("codeLimit");
    expect((await enterByCode(server, { phone }, { verifier })).id).toBe(ana.id);
  });

  test.each(["one by one", "all at once"])(
    "someone who is signed out %s cannot use up the limits of the owner's device",
    async (how) => {
      const server = await startTestServer();
      const verifiers = ["ex-1", "ex-2", "ex-3", "ex-4"];
      for (const verifier of verifiers) await enterByCode(server, { phone }, { verifier });
      const ana = await enterByCode(server, { phone }, { verifier });
      const { items } = await ana.call(accountRoutes.devices);
      if (how === "all at once") await ana.call(accountRoutes.signOutOthers);
      else
        for (const { id } of items.filter(({ current }) => !current))
          await ana.call(accountRoutes.signOutDevice, { params: { id } });
      await ana.call(accountRoutes.signOut);

      for (let count = 0; count < accountLimits.codesPerPair; count++) {
        for (const verifier of verifiers) await ask(server.anonymous, phone, verifier);
        server.clock.advance(MINUTE);
      }
      expect(await ask(server.anonymous, phone, verifier)).toBe("ok");
    },
  );

  test("an account remembers only its latest devices", async () => {
    const server = await startTestServer();
    for (let count = 0; count <= accountLimits.devices; count++) {
      const { call } = await enterByCode(server, { phone }, { verifier: `device-${count}` });
      await call(accountRoutes.signOut);
    }
    const rows = await server.context.db.selectFrom("familiarDevices").selectAll().execute();
    expect(rows).toHaveLength(accountLimits.devices);
  });

  test("one address has a share of the server's cap, and members keep a reserve", async () => {
    await using twilio = await startTwilio();
    const server = await startTestServer({
      environment: { ...twilio.env, ...behindProxy, ORBIT_CODES_PER_DAY: "10" },
    });
    const home = visitorAt(server, "198.51.100.7");
    await ask(home, phone, verifier);
    await enter(server, { phone, code: lastCode(twilio), verifier }, home);

    async function sentFrom(address: string) {
      const before = twilio.delivered.length;
      for (let count = 0; count < 6; count++) await ask(visitorAt(server, address), nextPhone());
      return twilio.delivered.length - before;
    }
    expect([await sentFrom("203.0.113.1"), await sentFrom("203.0.113.2")]).toEqual([4, 3]);
    for (const expected of ["ok", "ok", "codeLimit"]) {
      server.clock.advance(MINUTE);
      expect(await ask(home, phone, verifier)).toBe(expected);
    }
    expect(twilio.delivered).toHaveLength(10);
  });

  test("a stranger who uses up a network's share locks no member there out, and learns of none", async () => {
    await using twilio = await startTwilio();
    const server = await startTestServer({
      environment: { ...twilio.env, ORBIT_CODES_PER_DAY: "10" },
    });
    const [ana, ben] = await server.joinAll("Ana", "Ben");
    for (let count = 0; count < 20; count++) await ask(server.anonymous, nextPhone());
    expect(twilio.delivered).toHaveLength(4);

    async function repliesFor(phone: string) {
      const replies = [];
      for (const wait of [MINUTE, 0, MINUTE, MINUTE]) {
        server.clock.advance(wait);
        const asked = server.anonymous(accountRoutes.sendCode, { body: { phone } });
        replies.push(await asked.catch((error) => error.code));
      }
      return replies;
    }
    const expected = [{ membersOnly: true }, "codeTooSoon", { membersOnly: true }, "codeLimit"];
    expect([await repliesFor(nextPhone()), await repliesFor(ana.phone)]).toEqual([
      expected,
      expected,
    ]);
    await expect.poll(() => twilio.delivered).toHaveLength(6);

    await ask(server.anonymous, ben.phone);
    await expect.poll(() => twilio.delivered).toHaveLength(7);
    const proof = { phone: ben.phone, code: lastCode(twilio) };
    await expect.poll(() => enter(server, proof)).toMatchObject({ id: ben.id });
  });

  test("a stranger's own email accounts cannot use up the server's cap", async () => {
    await using smtp = await startSmtp();
    const server = await startTestServer({
      environment: { ...smtp.env, ...behindProxy, ORBIT_CODES_PER_DAY: "10" },
    });
    const stranger = visitorAt(server, "203.0.113.1");
    for (const email of ["a", "b", "c", "d"].map((name) => `${name}@example.com`)) {
      const body = { email, verifier };
      await stranger(accountRoutes.sendCode, { body });
      await enter(server, { ...body, password: PASSWORD, code: lastCode(smtp) }, stranger);
      for (let count = 0; count < 4; count++) {
        server.clock.advance(MINUTE);
        await outcome(stranger(accountRoutes.sendCode, { body }));
      }
    }
    const elsewhere = visitorAt(server, "198.51.100.7");
    expect(await elsewhere(accountRoutes.sendCode, { body: { email } })).toEqual({});
  });

  test("printed codes meet no cap, and a used one is not counted", async () => {
    const server = await startTestServer({ environment: { ORBIT_CODES_PER_DAY: "1" } });
    for (let count = 0; count < 25; count++) await enterByCode(server, { phone });
    expect(await ask(server.anonymous, nextPhone())).toBe("ok");
  });

  test("expired rows are deleted", async () => {
    const server = await startTestServer();
    await enterByCode(server, { phone }, { verifier });
    await ask(server.anonymous);
    const counts = () =>
      Promise.all(
        (["codes", "attempts", "familiarDevices"] as const).map(
          async (table) =>
            (await server.context.db.selectFrom(table).selectAll().execute()).length > 0,
        ),
      );
    expect(await counts()).toEqual([true, true, true]);
    server.clock.advance(2 * DAY);
    await server.jobs.drain();
    expect(await counts()).toEqual([false, false, true]);
  });
});

test.each([
  [
    "without a trusted proxy, the header is ignored",
    {},
    "203.0.113.1",
    "203.0.113.2",
    "codeTooSoon",
  ],
  ["behind one, it counts", behindProxy, "203.0.113.1", "203.0.113.2", "ok"],
  ["and behind two", behindProxy, "203.0.113.1, 10.1.1.1", "203.0.113.2, 10.1.1.1", "ok"],
  [
    "what the client adds is ignored",
    behindProxy,
    "192.0.2.1, 203.0.113.1",
    "192.0.2.2, 203.0.113.1",
    "codeTooSoon",
  ],
  [
    "a port makes no new address",
    behindProxy,
    "203.0.113.1:4000",
    "::ffff:203.0.113.1",
    "codeTooSoon",
  ],
  [
    "nor does a home's IPv6 range",
    behindProxy,
    "2001:db8:0:1::1",
    "[2001:db8:0:2::9]:443",
    "codeTooSoon",
  ],
  ["another home's does", behindProxy, "2001:db8:0:100::1", "2001:db8:0:200::1", "ok"],
  ["junk is one address", behindProxy, "unknown", "junk", "codeTooSoon"],
])("forwarded addresses: %s", async (_, environment, first, second, expected) => {
  const server = await startTestServer({ environment });
  expect(await ask(visitorAt(server, first))).toBe("ok");
  expect(await ask(visitorAt(server, second))).toBe(expected);
});

describe("wrong passwords", () => {
  const guess = (client: Client, password = "a wrong guess", as = email) =>
    outcome(client(accountRoutes.signIn, { body: { email: as, password } }));

  test.each([email, "nobody@example.com"])("for %s are throttled, even in a burst", async (as) => {
    const server = await startTestServer({ environment: behindProxy });
    await enterByCode(server, { email });
    const stranger = visitorAt(server, "203.0.113.1");
    const burst = await Promise.all(Array.from({ length: 14 }, () => guess(stranger, "wrong", as)));
    expect(burst.filter((code) => code === "wrongPassword")).toHaveLength(10);
    expect(await guess(stranger, PASSWORD, as)).toBe("passwordLimit");

    expect(await guess(visitorAt(server, "198.51.100.7"), PASSWORD)).toBe("ok");
    server.clock.advance(accountLimits.passwordWindowMs);
    expect(await guess(stranger, "wrong", as)).toBe("wrongPassword");
  });

  test("from a member's own network stop neither her device nor her confirmation", async () => {
    const server = await startTestServer();
    const ana = await enterByCode(server, { email }, { verifier });
    await Promise.all(Array.from({ length: 10 }, () => guess(server.anonymous)));
    expect(await guess(server.anonymous, PASSWORD)).toBe("passwordLimit");
    expect(await outcome(enter(server, { email, password: PASSWORD, verifier }))).toBe("ok");
    const body = { password: PASSWORD };
    expect(await outcome(ana.call(accountRoutes.confirm, { body }))).toBe("ok");
  });

  test("that fill a network's limit leave each email there a few tries of its own", async () => {
    const server = await startTestServer({ environment: behindProxy });
    await enterByCode(server, { email });
    const campus = visitorAt(server, "203.0.113.1");
    await Promise.all(
      Array.from({ length: accountLimits.passwordFailuresPerNetwork }, (_, index) =>
        guess(campus, "wrong", `nobody${index}@example.com`),
      ),
    );
    const outcomes = [];
    for (let count = 0; count < 4; count++)
      outcomes.push(await guess(campus, "wrong", "x@example.com"));
    expect(outcomes).toEqual([...Array(3).fill("wrongPassword"), "passwordLimit"]);
    expect(await guess(campus, "a slip")).toBe("wrongPassword");
    expect(await guess(campus, PASSWORD)).toBe("ok");
  });

  test("from many addresses stop at a hundred, and the member still gets in", async () => {
    const server = await startTestServer({ environment: behindProxy });
    await enterByCode(server, { email }, { verifier });
    await Promise.all(
      Array.from({ length: 100 }, (_, index) => guess(visitorAt(server, `203.0.113.${index}`))),
    );
    const away = visitorAt(server, "198.51.100.7");
    expect(await guess(away, PASSWORD)).toBe("passwordLimit");
    for (let count = 0; count < 11; count++)
      expect(await outcome(enter(server, { email, password: PASSWORD, verifier }))).toBe("ok");
    await expect(enterByCode(server, { email }, {}, away)).resolves.toBeDefined();
  });
});
