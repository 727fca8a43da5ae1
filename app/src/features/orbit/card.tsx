import type { OrbitEntry } from "@orbit/contract/api/orbit";
import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { Icon } from "@/ui/icon";
import { Photo } from "@/ui/photo";
import { Skeleton } from "@/ui/skeleton";
import { Text } from "@/ui/text";
import { captionShade, fonts, radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { Badge, badgeText } from "./badge";
import { openPerson } from "./open-person";

/** Each card keeps this much clear on every side, so that two make the gap between them. */
export const CARD_MARGIN = space.xs;
const CARD_SHAPE = 3 / 4;

const placeholder = <Icon name="userRound" size={48} color="border" />;

export const Card = memo(function Card({ entry }: { entry: OrbitEntry }): ReactNode {
  const { personId, firstName: name, age, city, avatarUrl } = entry;
  const badge = badgeText(entry);
  return (
    <Touchable
      aria-label={
        city
          ? t("orbit.cardWithCity", { name, age, city, badge })
          : t("orbit.card", { name, age, badge })
      }
      onPress={() => openPerson(personId)}
      style={styles.card}
    >
      <Photo url={avatarUrl} placeholder={placeholder} style={styles.photo} />
      <LinearGradient {...captionShade} style={styles.caption}>
        <View style={styles.nameLine}>
          <Text variant="heading" color="onPhoto" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="heading" color="onPhoto" style={styles.age}>
            {t("orbit.age", { age })}
          </Text>
        </View>
        {city ? (
          <Text variant="label" color="onPhoto" numberOfLines={1}>
            {city}
          </Text>
        ) : null}
      </LinearGradient>
      <View style={styles.badge}>
        <Badge of={entry} onPhoto />
      </View>
    </Touchable>
  );
});

export function CardSkeletons({ columns }: { columns: number }): ReactNode {
  return (
    <View style={styles.skeletons}>
      {Array.from({ length: columns * 3 }, (_, place) => place).map((place) => (
        <View key={place} style={{ width: `${100 / columns}%` }}>
          <Skeleton height="auto" shape="photo" style={styles.card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: CARD_SHAPE,
    // The words come in the label's order, name first, so that voice control can match them.
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    margin: CARD_MARGIN,
    borderRadius: radius.photo,
    overflow: "hidden",
  },
  photo: { position: "absolute", inset: 0 },
  badge: { padding: space.sm },
  caption: { alignItems: "flex-start", padding: space.md, paddingTop: space.xxl },
  nameLine: { maxWidth: "100%", flexDirection: "row", alignItems: "baseline", gap: space.sm },
  name: { flexShrink: 1 },
  age: { flexShrink: 0, fontFamily: fonts.regular },
  skeletons: { flexDirection: "row", flexWrap: "wrap" },
});
