import type { Audiences, DetailField, Details } from "@orbit/contract/api/profiles";
import { audienceOf } from "@orbit/contract/audiences";
import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { Chip } from "@/ui/chip";
import { Icon, type IconName } from "@/ui/icon";
import { ListSection } from "@/ui/list";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";
import { audienceIcons } from "./audience-icons";

interface ProfileDetailsProps {
  details: Details;
  /** On the member's own profile, marks the fields that not everyone sees. */
  audiences?: Audiences;
}

const facts = [
  ["city", "mapPin"],
  ["jobTitle", "briefcase"],
  ["hometown", "house"],
  ["pronouns", "messageCircle"],
  ["gender", "userRound"],
  ["sexuality", "heart"],
  ["religion", "sun"],
  ["ethnicity", "globe"],
] as const satisfies [DetailField, IconName][];

/** A bio longer than this reads better in the body's type than as a quotation. */
const SHORT_BIO = 160;

function Caption({ field, audiences }: { field: DetailField; audiences?: Audiences }): ReactNode {
  const audience = audiences ? audienceOf(field, audiences) : "everyone";
  return (
    <Row wrap style={{ justifyContent: "space-between", alignSelf: "stretch", rowGap: 0 }}>
      <Text variant="label" color="textMuted">
        {t(`profiles.fields.${field}`)}
      </Text>
      {audience !== "everyone" && (
        <Row gap="xs">
          <Icon name={audienceIcons[audience]} size={14} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {t(`profiles.audience.${audience}`)}
          </Text>
        </Row>
      )}
    </Row>
  );
}

/** Whatever is filled in: their own words first, then the facts, then the chips. */
export function ProfileDetails({ details, audiences }: ProfileDetailsProps): ReactNode {
  const styles = useStyles();
  const { status, bio } = details;
  const known = facts.filter(([field]) => details[field]);
  return (
    <>
      {status ? (
        <Column gap="xs" style={[styles.card, styles.status]}>
          <Caption field="status" audiences={audiences} />
          <Text variant="heading">{status}</Text>
        </Column>
      ) : null}
      {bio ? (
        <Column gap="sm" style={styles.card}>
          <Caption field="bio" audiences={audiences} />
          <Text variant={bio.length > SHORT_BIO ? "body" : "title"}>{bio}</Text>
        </Column>
      ) : null}
      {known.length > 0 && (
        <View style={styles.facts}>
          <ListSection>
            {known.map(([field, icon]) => (
              <Row key={field} gap="lg" style={styles.fact}>
                <Icon name={icon} size={22} />
                <View style={styles.words}>
                  <Caption field={field} audiences={audiences} />
                  <Text strong style={styles.value}>
                    {details[field]}
                  </Text>
                </View>
              </Row>
            ))}
          </ListSection>
        </View>
      )}
      {(["activities", "interests"] as const).map((field) =>
        details[field]?.length ? (
          <Column key={field} gap="sm">
            <Caption field={field} audiences={audiences} />
            <Row wrap>
              {[...new Set(details[field])].map((tag) => (
                <Chip key={tag} label={tag} />
              ))}
            </Row>
          </Column>
        ) : null,
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.xl, borderRadius: radius.photo, backgroundColor: colors.surface },
  status: { paddingVertical: space.lg, backgroundColor: colors.accentSoft },
  facts: {
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: colors.border,
  },
  fact: { paddingVertical: space.md },
  words: { flex: 1, alignItems: "flex-start" },
  value: { maxWidth: "100%" },
}));
