import type { OfferedIntroduction } from "@orbit/contract/api/introductions";
import type { Page, PageQuery } from "@orbit/contract/route";
import type { SelectQueryBuilder } from "kysely";
import { shownPage } from "#features/connections/shown-page";
import { facesOf } from "#features/orbit/cards";
import { seeAll } from "#features/orbit/see";
import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import { expiredUpTo, listed, reaches } from "./open.ts";

export type Offer = Pick<Tables["introductions"], "id" | "introducerId" | "note"> &
  Pick<Tables["introductionAnswers"], "userId" | "personId" | "answer" | "createdAt">;

type OfferQuery = SelectQueryBuilder<Tables, "introductionAnswers" | "introductions", Offer>;

/** The introductions of a member that have not expired, however they were answered. */
export function offersTo(db: Db, userId: string, now: number): OfferQuery {
  return db
    .selectFrom("introductionAnswers")
    .innerJoin("introductions", "introductions.id", "introductionId")
    .select(["id", "introducerId", "note", "userId", "personId", "answer"])
    .select("introductionAnswers.createdAt")
    .where("userId", "=", userId)
    .where("introductionAnswers.createdAt", ">", expiredUpTo(now));
}

export async function showOffers(
  context: Context,
  viewerId: string,
  offers: Offer[],
): Promise<OfferedIntroduction[]> {
  const { db, clock } = context;
  const personIds = offers.map((offer) => offer.personId);
  const sightings = await seeAll(context, viewerId, personIds);
  const faces = await facesOf(db, [...personIds, ...offers.map((offer) => offer.introducerId)]);
  const shown: OfferedIntroduction[] = [];
  for (const offer of offers) {
    const [person, introducer] = [faces.get(offer.personId), faces.get(offer.introducerId)];
    const open = await reaches(db, offer, sightings.get(offer.personId), clock.now());
    if (open && person && introducer)
      shown.push({ ...listed(offer), introducer, person, accepted: offer.answer === "accepted" });
  }
  return shown;
}

export function listOffers(
  context: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<OfferedIntroduction>> {
  const open = offersTo(context.db, viewerId, context.clock.now()).where("answer", "in", [
    "none",
    "accepted",
  ]);
  return shownPage(
    query,
    (page) => newestFirst(open, ["introductionAnswers.createdAt", "id"], page),
    (offers) => showOffers(context, viewerId, offers),
  );
}
