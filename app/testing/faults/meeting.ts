import { conversationIdOf } from "@orbit/contract/api/chat";
import { connectionRoutes } from "@orbit/contract/api/connections";
import { introductionRoutes } from "@orbit/contract/api/introductions";
import { invitationRoutes } from "@orbit/contract/api/invitations";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { expect } from "vitest";
import { connect, join, type Member } from "../../../e2e/support/members.ts";
import type { Device } from "./device.ts";
import { insist, type Trial, until } from "./trial.ts";

/** As when the first reply is lost. */
async function twice<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  const first = await insist(call);
  expect(await insist(call)).toEqual(first);
  return first;
}

async function invite(trial: Trial, { api, member }: Device): Promise<Member> {
  const guest = await join(trial.server, "Eve");
  const { id: code } = await insist(() => api(invitationRoutes.create, { body: {} }));
  await twice(() => guest.call(invitationRoutes.accept, { params: { code } }));
  const { items: links } = await member.call(invitationRoutes.list);
  expect(links.find(({ id }) => id === code)).toMatchObject({ uses: 1 });

  const waiting = async () => (await member.call(connectionRoutes.incoming)).items;
  await until(async () => expect(await waiting()).toMatchObject([{ fromId: guest.id }]));
  const params = { id: (await waiting())[0]!.id };
  await twice(() => api(connectionRoutes.accept, { params, body: {} }));
  return guest;
}

/** A guest joins by invitation and introduces a friend, who accepts after a crash, with the device away. */
export async function meetThroughFaults(trial: Trial, device: Device) {
  const guest = await invite(trial, device);
  const friend = await join(trial.server, "Flo");
  await connect(friend, guest);
  const body = { oneId: device.member.id, otherId: friend.id, note: "You both climb" };
  const params = await twice(() => guest.call(introductionRoutes.introduce, { body }));
  const yes = { params, body: { quiet: true } };
  expect(await twice(() => device.api(introductionRoutes.accept, yes))).toEqual({
    connected: false,
  });

  device.setOnline(false);
  await trial.server.stop("SIGKILL");
  await trial.server.start();
  const { items: offered } = await insist(() => friend.call(introductionRoutes.offered));
  expect(offered).toMatchObject([{ note: body.note }]);
  expect(await twice(() => friend.call(introductionRoutes.accept, yes))).toEqual({
    connected: true,
  });
  const { standing } = await device.member.call(profileRoutes.person, {
    params: { id: friend.id },
  });
  expect(standing).toMatchObject({ state: "connected", quiet: true });
  device.setOnline(true);
  for (const { id } of [guest, friend]) {
    const opened = conversationIdOf(device.member.id, id);
    await until(() => expect(device.sync.replica.chats.conversations).toHaveProperty(opened));
  }
}
