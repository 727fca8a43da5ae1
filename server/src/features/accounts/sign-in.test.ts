import { accountLimits, accountRoutes } from "@orbit/contract/api/accounts";
import { closeCodes } from "@orbit/contract/events";
import { HOUR, MINUTE } from "@orbit/contract/time";
import { describe, expect, test, vi } from "vitest";
import { anotherCode, enter, enterByCode, PASSWORD, printedCode } from "#testing/sign-in";
import { listen } from "#testing/sockets";
import { startTestServer } from "#testing/test-server";

const phone = "+442079460123";
const email = "ana@example.com";
const wrongCode = { code: "wrongCode", status: 401 };

describe("by number", () => {
  test("a printed code makes an account, and any form of the number returns to it", async () => {
    const server = await startTestServer();
    const first = await enterByCode(server, { phone });
    expect(server.printed).toEqual([expect.stringMatching(/^Code for \+442079460123: \d{6}$/)]);
    expect(await first.call(accountRoutes.me)).toMatchObject({
      profileComplete: false,
      phoneCountry: "GB",
      email: null,
      hasPassword: false,
    });

    const code = await printedCode(server, { phone: "\u202a+44 (0)20 7946-0123\u202c" });
    const pasted = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    const again = await enter(server, { phone: "020 7946 0123", region: "gb", code: pasted });
    expect(again.id).toBe(first.id);
  });

  test.each([
    ["911", "notANumber"],
    ["020 7946 0123", "notANumber"],
    ["+44 20 7946 0123 / +44 20 7946 0124", "severalNumbers"],
  ])("%s is refused as %s", async (typed, code) => {
    const server = await startTestServer();
    await expect(printedCode(server, { phone: typed })).rejects.toMatchObject({
      code,
      field: "phone",
    });
    expect(server.printed).toEqual([]);
  });

  test("a code works once, even in a race", async () => {
    const server = await startTestServer();
    const code = await printedCode(server, { phone });
    const tries = await Promise.allSettled([1, 2, 3].map(() => enter(server, { phone, code })));
    expect(tries.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });

  test("a code lasts ten minutes, and is for one number", async () => {
    const server = await startTestServer();
    const code = await printedCode(server, { phone });
    await expect(enter(server, { phone: "+442079460124", code })).rejects.toMatchObject(wrongCode);
    server.clock.advance(10 * MINUTE);
    await expect(enter(server, { phone, code })).rejects.toMatchObject(wrongCode);
  });

  test.each([
    [4, "fulfilled"],
    [5, "rejected"],
  ])("after %i wrong tries the right code is %s", async (tries, status) => {
    const server = await startTestServer();
    const code = await printedCode(server, { phone });
    const guess = () => enter(server, { phone, code: anotherCode(code) });
    await Promise.allSettled(Array.from({ length: tries }, guess));
    expect(await Promise.allSettled([enter(server, { phone, code })])).toMatchObject([{ status }]);
  });

  test("someone else can neither use nor spoil a code that a device asked for", async () => {
    const server = await startTestServer();
    const code = await printedCode(server, { phone, verifier: "mine" });
    for (let count = 0; count <= accountLimits.codeTries; count++)
      await expect(enter(server, { phone, code })).rejects.toMatchObject(wrongCode);
    server.clock.advance(MINUTE);
    await printedCode(server, { phone, verifier: "theirs" });
    await expect(enter(server, { phone, code, verifier: "mine" })).resolves.toBeDefined();
  });

  test("the demo's code works only in the demo, for any number and without limits", async () => {
    const real = await startTestServer();
    await expect(enter(real, { phone, code: "000000" })).rejects.toMatchObject(wrongCode);

    const demo = await startTestServer({ demo: { code: "000000", phone: null } });
    for (let count = 0; count < 7; count++) {
      await printedCode(demo, { phone });
      await expect(enter(demo, { phone, code: "123456" })).rejects.toMatchObject(wrongCode);
    }
    await enter(demo, { phone, code: "000000" });
    await enter(demo, { phone: "+15555550100", code: "000000" });
    expect(demo.printed).toEqual([]);
  });
});

describe("by email", () => {
  test("a code sets the password, and until then there is no account", async () => {
    const server = await startTestServer();
    const code = await printedCode(server, { email: " Ana@Example.com " });
    await expect(enter(server, { email, password: PASSWORD })).rejects.toMatchObject({
      code: "wrongPassword",
    });
    const ana = await enter(server, { email, password: PASSWORD, code });
    expect((await enter(server, { email: "ANA@example.com", password: PASSWORD })).id).toBe(ana.id);
    expect(await ana.call(accountRoutes.me)).toMatchObject({ email, hasPassword: true });
  });

  test("a reset keeps the account and signs every device out", async () => {
    const server = await startTestServer();
    const before = await enterByCode(server, { email });
    const after = await enterByCode(server, { email }, { password: "a kettle full of stars" });
    expect(after.id).toBe(before.id);
    await expect(before.call(accountRoutes.me)).rejects.toMatchObject({ code: "unauthorized" });
    await expect(enter(server, { email, password: PASSWORD })).rejects.toMatchObject({
      status: 401,
    });
  });

  test("replies are the same with and without an account", async () => {
    const server = await startTestServer();
    await enterByCode(server, { email });
    const replies = async (email: string) => [
      await server.anonymous(accountRoutes.sendCode, { body: { email } }),
      await enter(server, { email, password: "not the one" }).catch(JSON.stringify),
      await enter(server, { email, password: PASSWORD, code: "x" }).catch(JSON.stringify),
    ];
    expect(await replies("nobody@example.com")).toEqual(await replies(email));
  });

  test("a weak password is refused by name, and leaves the code working", async () => {
    const server = await startTestServer();
    const code = await printedCode(server, { email });
    for (const [password, refusal] of Object.entries({
      "fourteen chars": "passwordShort",
      "🦊🐢🦉🐙🦆🐝🦀🐞": "passwordShort",
      "1qaz2wsx3edc4rfv": "passwordGuessable",
      PasswordPassword: "passwordGuessable",
      password12345678: "passwordGuessable",
      aaaaaaaaaaaaaaaa: "passwordGuessable",
      "9876543210987654": "passwordGuessable",
      [" ".repeat(20)]: "passwordGuessable",
      "Ana@example.com": "passwordGuessable",
    })) {
      await expect(enter(server, { email, password, code }), password).rejects.toMatchObject({
        code: refusal,
        field: "password",
      });
    }
    const password = "crème brûlée für alle";
    await enter(server, { email, password, code });
    await enter(server, { email, password: password.normalize("NFD") });
  });
});

describe("devices", () => {
  test("are listed, and one that is signed out loses its token and its socket", async () => {
    const server = await startTestServer();
    const [ana, ben] = await server.joinAll("Ana", "Ben");
    const laptop = await enterByCode(server, { phone: ana.phone }, { deviceName: "Laptop" });
    const socket = await listen({ token: laptop.token, server });
    const { items } = await ana.call(accountRoutes.devices);
    expect(items).toMatchObject([{ name: "Laptop", current: false }, { current: true }]);

    const params = { id: items[0]!.id };
    await ben.call(accountRoutes.signOutDevice, { params });
    await laptop.call(accountRoutes.me);
    await ana.call(accountRoutes.signOutDevice, { params });
    expect(await socket.closed).toBe(closeCodes.unauthorized);
    await expect(laptop.call(accountRoutes.me)).rejects.toMatchObject({ code: "unauthorized" });

    await ana.call(accountRoutes.signOut);
    await expect(ana.call(accountRoutes.me)).rejects.toMatchObject({ code: "unauthorized" });
  });

  test("past the limit the oldest goes, and the others can all be signed out", async () => {
    const server = await startTestServer({ demo: { code: "000000", phone: null } });
    const devices = [];
    for (let count = 0; count <= accountLimits.devices; count++)
      devices.push(await enter(server, { phone, code: "000000" }));
    await expect(devices[0]!.call(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
    await devices[1]!.call(accountRoutes.signOutOthers);
    expect((await devices[1]!.call(accountRoutes.devices)).items).toMatchObject([
      { current: true },
    ]);
  });

  test("a visit is recorded at most once an hour", async () => {
    const server = await startTestServer();
    const ana = await server.join("Ana");
    const lastSeen = async () => (await ana.call(accountRoutes.devices)).items[0]!.lastSeenAt;
    const atFirst = await lastSeen();
    server.clock.advance(HOUR / 2);
    await lastSeen();
    await server.context.write([ana.id], async () => {});
    expect(await lastSeen()).toBe(atFirst);
    server.clock.advance(HOUR);
    await vi.waitFor(async () => expect(await lastSeen()).toBeGreaterThan(atFirst + HOUR));
  });
});

test("neither the log nor the database holds a number, code, password or token", async () => {
  const server = await startTestServer();
  const verifier = "a-secret-of-the-device";
  const { token } = await enterByCode(server, { phone }, { verifier });
  await enterByCode(server, { email });
  const code = await printedCode(server, { phone });
  const tables = [
    "users",
    "identities",
    "signIns",
    "codes",
    "attempts",
    "familiarDevices",
  ] as const;
  const rows = await Promise.all(
    tables.map((table) => server.context.db.selectFrom(table).selectAll().execute()),
  );
  const kept = JSON.stringify([rows, server.logged]);
  expect(kept).toContain("$argon2id$v=19$");
  for (const secret of ["2079460123", `"${code}"`, PASSWORD, token, verifier, "127.0.0.1"])
    expect(kept).not.toContain(secret);
});
