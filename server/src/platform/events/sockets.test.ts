import { once } from "node:events";
import { chatLimits } from "@orbit/contract/api/chat";
import { closeCodes, realtimeLimits } from "@orbit/contract/events";
import { expect, onTestFinished, test, vi } from "vitest";
import { say, startChat } from "#testing/chat";
import { listen, openSocket } from "#testing/sockets";

const TOO_BIG = 1009;
const CUT_OFF = 1006;
const PING = JSON.stringify({ type: "ping" });

test("a ping is answered, and any other frame closes the socket", async () => {
  const { server, ana } = await startChat();
  const socket = await listen(ana);
  socket.ws.send(PING);
  await socket.next("pong");
  socket.ws.send("{");
  expect(await socket.closed).toBe(closeCodes.badFrame);

  for (const hello of [null, { type: "ping" }, { token: ana.token, after: -1 }])
    expect(await (await openSocket(server.url, hello)).closed).toBe(closeCodes.badFrame);
  const stranger = await openSocket(server.url, { token: "made-up" });
  expect(await stranger.closed).toBe(closeCodes.unauthorized);
});

test("an oversized frame is cut off", async () => {
  const { ana } = await startChat();
  const socket = await listen(ana);
  socket.ws.send("a".repeat(realtimeLimits.frameBytes + 1));
  expect(await socket.closed).toBe(TOO_BIG);
});

test.each(["send", "ping"] as const)("a flood by %s is cut off", async (method) => {
  const { server, ana } = await startChat();
  const socket = await listen(ana);
  for (let count = 0; count < 10_000; count++) socket.ws[method](PING);
  expect([closeCodes.tooMuch, CUT_OFF]).toContain(await socket.closed);
  expect(socket.frames.length).toBeLessThan(2 * realtimeLimits.framesPerMinute + 2);
  await expect.poll(() => server.hub.subscribersOf(ana.id)).toEqual([]);
});

test("a client that stops reading is cut off, and misses nothing when it returns", async () => {
  const { server, ana, ben } = await startChat();
  const stalled = await listen(ben);
  stalled.ws.pause();
  const longest = "👨‍👩‍👧‍👦".repeat(chatLimits.text);
  let sent = 0;
  // The system's own buffers fill first, and they are a few megabytes.
  for (; server.hub.subscribersOf(ben.id).length > 0 && sent < 1000; sent++)
    await say(ana, ben, longest);
  expect(server.hub.subscribersOf(ben.id)).toEqual([]);
  stalled.ws.terminate();

  const { frames } = await openSocket(server.url, { token: ben.token, after: 0 });
  await expect.poll(() => frames.at(-1)?.type).toBe("ready");
  expect(frames.filter(({ type }) => type === "message")).toHaveLength(sent);
});

test("a silent socket is pinged, and then closed", async () => {
  vi.useFakeTimers({ toFake: ["Date", "setInterval", "clearInterval"], shouldAdvanceTime: true });
  const { server, ana, ben } = await startChat();
  onTestFinished(() => void vi.useRealTimers());
  const [answering, silent] = [await listen(ana), await listen(ben)];
  silent.ws.pause();

  for (let step = 0; step < 3; step++) {
    const pinged = once(answering.ws, "ping");
    vi.setSystemTime(Date.now() + realtimeLimits.silenceMs / 2);
    vi.advanceTimersByTime(5001);
    await pinged;
    answering.ws.send(PING);
    await answering.next("pong");
  }
  await expect.poll(() => server.hub.subscribersOf(ben.id)).toEqual([]);
  expect(server.hub.subscribersOf(ana.id)).toHaveLength(1);
  silent.ws.terminate();
});
