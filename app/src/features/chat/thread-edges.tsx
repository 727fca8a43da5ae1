import type { Conversation } from "@orbit/contract/api/chat";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { typingIn } from "@/data/live";
import { useOnline } from "@/data/use-online";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Avatar } from "@/ui/photo";
import { Loading, Skeleton } from "@/ui/skeleton";
import { Spinner } from "@/ui/spinner";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { layout, radius, space } from "@/ui/tokens";
import { nameIn } from "./describe-message";
import type { Load } from "./use-load";

/** What an empty thread shows. */
export function Greeting({ conversation }: { conversation: Conversation }): ReactNode {
  const styles = useStyles();
  if (conversation.deleted) return null;
  return (
    <Column style={styles.greeting}>
      <Avatar url={conversation.avatarUrl} size={96} />
      <Text variant="heading" heading={2} centered>
        {t("chat.start", { name: nameIn(conversation) })}
      </Text>
      <Text color="textMuted" centered>
        {t("chat.startHint")}
      </Text>
    </Column>
  );
}

/** Stands for the messages above those that the device holds. */
export function Earlier({ load }: { load: Load }): ReactNode {
  const styles = useStyles();
  const waiting = load.busy ? (
    <Spinner />
  ) : (
    <Button small variant="ghost" label={t("chat.earlier")} onPress={load.run} />
  );
  return (
    <View style={styles.earlier}>
      {useOnline() ? (
        waiting
      ) : (
        <Text variant="label" color="textMuted" centered>
          {t("chat.earlierOffline")}
        </Text>
      )}
    </View>
  );
}

export function Typing({ id, name }: { id: string; name: string }): ReactNode {
  const styles = useStyles();
  const typing = useStore(typingIn, (all) => id in all);
  // Its room is always kept, so that the thread does not jump.
  return (
    <View style={styles.typing}>
      {typing && (
        <Row gap="xs">
          {[1, 0.7, 0.4].map((opacity) => (
            <View key={opacity} style={[styles.dot, { opacity }]} />
          ))}
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.who}>
            {t("chat.typing", { name })}
          </Text>
        </Row>
      )}
    </View>
  );
}

export function ThreadSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Loading style={styles.skeleton}>
      {[56, 38, 64, 44, 30, 60].map((width, index) => (
        <Skeleton
          key={width}
          width={`${width}%`}
          height={42}
          shape="photo"
          style={index % 3 === 2 && styles.mine}
        />
      ))}
    </Loading>
  );
}

const useStyles = themedStyles((colors) => ({
  greeting: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.xxl },
  earlier: { height: 64, alignItems: "center", justifyContent: "center" },
  typing: { minHeight: space.xl, justifyContent: "center", paddingHorizontal: space.lg + space.xs },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  who: { flexShrink: 1, marginStart: space.xs },
  skeleton: { flex: 1, justifyContent: "flex-end", gap: space.sm, padding: layout.gutter },
  mine: { alignSelf: "flex-end" },
}));
