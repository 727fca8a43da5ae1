import { eventKind } from "#platform/events/kinds";
import { showAsks } from "./list-asks.ts";
import { offersTo, showOffers } from "./offered.ts";
import { expiredUpTo } from "./open.ts";

export const introduced = eventKind<{ id: string }>(
  "introduced",
  async (context, userId, { id }) => {
    const rows = await offersTo(context.db, userId, context.clock.now())
      .where("introductionId", "=", id)
      .where("answer", "=", "none")
      .execute();
    const [offer] = await showOffers(context, userId, rows);
    if (!offer) return undefined;
    return {
      type: "introduction",
      introductionId: id,
      title: "New introduction",
      body: `${offer.introducer.firstName} would like you to meet ${offer.person.firstName}`,
    };
  },
);

export const askedToIntroduce = eventKind<{ id: string }>(
  "askedToIntroduce",
  async (context, userId, { id }) => {
    const rows = await context.db
      .selectFrom("introductionAsks")
      .selectAll()
      .where("id", "=", id)
      .where("openForIntroducer", "=", 1)
      .where("createdAt", ">", expiredUpTo(context.clock.now()))
      .execute();
    const [ask] = await showAsks(context, userId, rows);
    if (!ask) return undefined;
    return {
      type: "introduction",
      introductionId: id,
      title: "Can you introduce them?",
      body: `${ask.asker.firstName} would like to meet ${ask.person.firstName}`,
    };
  },
);
