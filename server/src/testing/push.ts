import { notificationRoutes, type PushAddress } from "@orbit/contract/api/notifications";
import { afterAll, vi } from "vitest";
import { PUSH_DELAY_MS } from "#features/notifications/start-push";
import type { TestMember } from "./members.ts";
import { type Device, PushStandIns } from "./push-services.ts";
import { startTestServer, type TestServer } from "./test-server.ts";
import { connect } from "./ties.ts";

export const standIns = await PushStandIns.start();
vi.stubEnv("EXPO_BASE_URL", standIns.url);
afterAll(() => standIns[Symbol.dispose]());

export async function register(
  { call }: Pick<TestMember, "call">,
  service: PushAddress["service"],
): Promise<Device> {
  const device = standIns.newDevice(service);
  await call(notificationRoutes.savePushAddress, { body: device.address });
  return device;
}

/** Lets time pass, and sends whatever is then due. */
export async function deliver(server: TestServer, afterMs: number = PUSH_DELAY_MS): Promise<void> {
  await server.push?.catchUp();
  server.clock.advance(afterMs);
  await server.push?.catchUp();
  await server.jobs.drain();
}

/** Ana and Ben are connected, and Ben's device is closed. */
export async function startPushing(
  service: PushAddress["service"],
): Promise<{ server: TestServer; ana: TestMember; ben: TestMember; id: string; device: Device }> {
  const server = await startTestServer({ environment: standIns.environment });
  const [ana, ben] = await server.joinAll("Anastasia", "Benedict");
  return { server, ana, ben, id: await connect(ana, ben), device: await register(ben, service) };
}

export async function addressesIn({ context }: TestServer): Promise<string[]> {
  const rows = await context.db.selectFrom("pushAddresses").select("address").execute();
  return rows.map((row) => row.address);
}
