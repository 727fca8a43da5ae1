import { chatRoutes, type Message } from "@orbit/contract/api/chat";
import { photoUrl } from "@orbit/contract/api/photos";
import { expect } from "vitest";
import { thread } from "../../../e2e/support/chat.ts";
import type { Member } from "../../../e2e/support/members.ts";
import { latestFirst } from "../../src/data/sync/chats.ts";
import { nextOlder } from "../../src/data/sync/pages.ts";
import type { Device } from "./device.ts";
import { type Trial, until } from "./trial.ts";

/** With no reload, so that events alone must have brought the device this far. */
async function expectInStep(trial: Trial, { sync, member }: Device) {
  const { items: inbox } = await member.call(chatRoutes.conversations);
  expect(Object.values(sync.replica.chats.conversations ?? {}).sort(latestFirst)).toEqual(inbox);
  for (const id of trial.conversationsOf(member)) {
    const { items } = await member.call(chatRoutes.messages, { params: { id } });
    const held = sync.replica.chats.threads[id] ?? [];
    expect(held.slice(-items.length)).toEqual(items.reverse());
    expect(held.filter(({ seq }, index) => seq !== held[0]!.seq + index)).toEqual([]);
  }
}

/** Waits until nothing is queued, and every device has the server's inbox, counts and latest messages. */
export async function expectAgreement(trial: Trial) {
  for (const { sync } of trial.devices)
    await until(() => expect([sync.outbox.messages, sync.replica.chats.reads]).toEqual([[], {}]));
  for (const device of trial.devices) await until(() => expectInStep(trial, device));
}

function expectAsWritten(trial: Trial, id: string, stored: Message[]) {
  const written = trial.devices.map((device) => device.written.get(id) ?? []);
  expect(stored.map(({ seq }) => seq)).toEqual(written.flat().map((_, index) => index + 1));
  for (const ids of written) {
    const own = new Set(ids);
    expect(stored.map((message) => message.id).filter((each) => own.has(each))).toEqual(ids);
  }
  for (const { id, text, photo, replyTo, unsent, reactions } of stored) {
    const expected = trial.expected.get(id)!;
    const chosen = Object.entries(expected.reactions).filter(([, emoji]) => emoji);
    expect({
      text,
      photo,
      replyTo: replyTo?.id,
      unsent,
      reactions: Object.fromEntries(reactions.map(({ personId, emoji }) => [personId, emoji])),
    }).toEqual({ ...expected, reactions: Object.fromEntries(chosen) });
  }
}

/** A kill may lose a read mark, so the furthest one is made again before the count is held to it. */
async function expectUnread(trial: Trial, person: Member, id: string, stored: Message[]) {
  const upTo = trial.readAtMost.get(person.id + id) ?? 0;
  const { unread } = await person.call(chatRoutes.markRead, { params: { id }, body: { upTo } });
  const theirs = stored.filter(({ senderId, unsent }) => senderId !== person.id && !unsent);
  expect(unread).toBe(theirs.filter(({ seq }) => seq > upTo).length);
  const other = trial.people.find((each) => each !== person && id.includes(each.id))!;
  const { seenSeq } = await other.call(chatRoutes.conversation, { params: { id } });
  expect(seenSeq ?? 0).toBe(upTo);
}

async function expectMuteAndPhotos(trial: Trial, person: Member, id: string, stored: Message[]) {
  const { muted } = await person.call(chatRoutes.conversation, { params: { id } });
  expect(muted).toBe(trial.muted.get(person.id + id) ?? false);
  const headers = { authorization: `Bearer ${person.token}` };
  for (const handle of stored.flatMap(({ photo }) => photo ?? [])) {
    const response = await fetch(trial.serverUrl + photoUrl(handle, "full"), { headers });
    expect([response.status, (await response.bytes())[0]]).toEqual([200, 0xff]);
  }
}

/** Holds the server's whole history to the record, and each device's to the server's. */
export async function expectWholeHistory(trial: Trial) {
  for (const person of trial.people) {
    for (const id of trial.conversationsOf(person)) {
      const stored = await thread(person, id);
      expectAsWritten(trial, id, stored);
      await expectUnread(trial, person, id, stored);
      await expectMuteAndPhotos(trial, person, id, stored);
      for (const { sync } of trial.devices.filter(({ member }) => member.id === person.id)) {
        const held = () => sync.replica.chats.threads[id]!;
        while (nextOlder(held(), sync.replica.chats.conversations![id]!))
          await sync.calls.loadOlder(id);
        expect(held()).toEqual(stored);
      }
    }
  }
}
