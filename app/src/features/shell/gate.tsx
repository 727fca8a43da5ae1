import { router, Stack, useFocusEffect, useUnstableGlobalHref } from "expo-router";
import { type ReactNode, useCallback, useRef } from "react";
import { Platform } from "react-native";
import { auth } from "@/data/session";
import { useMe } from "@/data/use-route";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Loaded } from "@/ui/error-state";
import { Screen } from "@/ui/screen";
import { SkeletonRows } from "@/ui/skeleton";
import { type Stage, useStage } from "./use-stage";

const homes = {
  signedOut: "/welcome",
  onboarding: "/onboarding",
  suspended: "/suspended",
  member: "/",
} satisfies Record<Stage, string>;

export const screenOptions = {
  headerShown: false,
  // In a browser any other kind takes the covered screen out of the layout. Its list then forgets its
  // place and, as no item has a height, draws and fetches them all.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
} as const;

/** The member's screen that a link asked for before sign-in. */
let awaitedLink: string | undefined;

/** The layout of a group of routes, which sends anyone at another stage to where they belong. */
export function Gate({ admits }: { admits: Stage }): ReactNode {
  const stage = useStage();
  const href = useRef("/");
  href.current = useUnstableGlobalHref();
  const everAdmitted = useRef(false);
  everAdmitted.current ||= stage === admits;

  useFocusEffect(
    useCallback(() => {
      if (!stage || stage === admits) return;
      if (admits === "member" && !everAdmitted.current) awaitedLink = href.current;
      if (stage !== "member") return router.replace(homes[stage]);
      router.replace(awaitedLink ?? homes.member, { withAnchor: true });
      awaitedLink = undefined;
    }, [stage, admits]),
  );

  if (!stage) return <ReadingAccount />;
  return stage === admits ? <Stack screenOptions={screenOptions} /> : null;
}

function ReadingAccount(): ReactNode {
  const me = useMe();
  return (
    <Screen>
      <Loaded query={me} skeleton={<SkeletonRows />}>
        {() => null}
      </Loaded>
      {me.isError && <Button label={t("common.signOut")} variant="ghost" onPress={auth.signOut} />}
    </Screen>
  );
}
