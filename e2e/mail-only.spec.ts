import { accountRoutes } from "@orbit/contract/api/accounts";
import { createClient } from "@orbit/contract/client";
import { lastCode, startSmtp } from "../server/src/testing/senders.ts";
import { chooseContacts, vcards } from "./support/address-book.ts";
import { expectStep, finishOnboarding, reachPhotos } from "./support/onboarding.ts";
import { cards } from "./support/orbit.ts";
import { press } from "./support/sign-in.ts";
import { expect, test } from "./support/test.ts";

test("with no phone numbers at all, a saved email finds its owner", async ({ privateServer }) => {
  await using smtp = await startSmtp();
  const { server, people } = await privateServer({ env: smtp.env });
  const visitor = createClient({ serverUrl: server.url });
  async function reachContacts(firstName: string, email: string) {
    await visitor(accountRoutes.sendCode, { body: { email } });
    const body = { email, code: lastCode(smtp), password: "seven quiet herons wading" };
    const { token, userId } = await visitor(accountRoutes.signIn, { body });
    const page = await people.withBrowser({ id: userId, token }).open();
    await reachPhotos(page, firstName, 4);
    for (const step of [3, 4]) {
      await press(page, "Continue");
      await expectStep(page, step);
    }
    return page;
  }

  const bens = await reachContacts("Ben", "ben@example.edu");
  await press(bens, "Skip for now");
  await finishOnboarding(bens);
  const anas = await reachContacts("Ana", "ana@example.edu");
  await chooseContacts(anas, "Share contacts", vcards({ Benedict: "Ben@Example.edu" }));
  await press(anas, "Share 1 contact");
  await press(anas, "Continue");
  await finishOnboarding(anas);

  await expect(cards(anas, "Ben")).toHaveAccessibleName(/In your contacts/);
});
