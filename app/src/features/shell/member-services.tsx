import { Fragment, type ReactNode, useDeferredValue } from "react";
import { useSession } from "@/data/use-session";
import { LiveSync } from "@/features/chat/live-sync";
import { NotificationBridge } from "@/features/notifications/notification-bridge";
import { NotificationTaps } from "@/features/notifications/notification-taps";
import { useLetGoWhenSignedOut } from "@/features/notifications/use-let-go";
import { NoticePrompt } from "@/features/safety/notices";
import { useStage } from "./use-stage";

/** What runs on every screen for as long as a member with a finished profile is signed in. */
export function MemberServices(): ReactNode {
  const { account } = useSession();
  useLetGoWhenSignedOut();
  const firstScreenDrawn = useDeferredValue(true, false);
  if (useStage() !== "member") return null;
  return (
    <Fragment key={account?.token}>
      {/* A browser does not keep a tap for a listener that comes later. */}
      <NotificationTaps />
      {firstScreenDrawn && (
        <>
          <LiveSync />
          <NotificationBridge />
          <NoticePrompt />
        </>
      )}
    </Fragment>
  );
}
