import { moderationRoutes, type Report } from "@orbit/contract/api/moderation";
import { type ReportInput, safetyRoutes } from "@orbit/contract/api/safety";
import { verify } from "./contacts.ts";
import type { TestMember } from "./members.ts";
import { startTestServer, type TestServer } from "./test-server.ts";
import { connect, makeModerator } from "./ties.ts";

/** Ana and Ben, connected, and Mo, a moderator who knows neither. */
export async function startCase(): Promise<{
  server: TestServer;
  ana: TestMember;
  ben: TestMember;
  mo: TestMember;
}> {
  const server = await startTestServer();
  const [ana, ben, mo] = await server.joinAll("Ana", "Ben", "Mo");
  await connect(ana, ben);
  await makeModerator(mo);
  return { server, ana, ben, mo };
}

export function block(blocker: TestMember, { id }: { id: string }): Promise<unknown> {
  return blocker.call(safetyRoutes.block, { params: { personId: id } });
}

export function unblock(blocker: TestMember, { id }: { id: string }): Promise<unknown> {
  return blocker.call(safetyRoutes.unblock, { params: { personId: id } });
}

/** Returns the `params` that name the report. */
export function report(
  reporter: TestMember,
  target: { id: string },
  details: Partial<ReportInput> = {},
): Promise<{ id: string }> {
  const body = { targetId: target.id, reason: "spam", ...details } as const;
  return reporter.call(safetyRoutes.report, { body });
}

export async function queueOf(moderator: TestMember): Promise<Report[]> {
  return (await moderator.call(moderationRoutes.reports)).items;
}

export async function suspend(
  moderator: TestMember,
  params: { id: string },
  body: { days?: number; message?: string } = {},
): Promise<void> {
  await moderator.call(moderationRoutes.suspend, { params, body });
}

/** A new account that verifies a number which an earlier one held. */
export async function returnAs(
  server: TestServer,
  name: string,
  phone: string,
): Promise<TestMember> {
  const member = await server.join(name);
  await verify(member, phone, member.phone);
  return { ...member, phone };
}
