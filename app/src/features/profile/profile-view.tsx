import type { ShownProfile } from "@orbit/contract/api/profiles";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { Skeleton } from "@/ui/skeleton";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { PhotoCarousel, useCarouselFrame } from "./photo-carousel";
import { ProfileDetails } from "./profile-details";

interface ProfileViewProps {
  profile: ShownProfile;
  /** Beside the name. */
  badge?: ReactNode;
  /** Between the name and the fields. */
  children?: ReactNode;
}

/** A profile as someone else sees it. The screen gives the gutter. */
export function ProfileView({ profile, badge, children }: ProfileViewProps): ReactNode {
  const { firstName, age, photos } = profile;
  return (
    <Column gap="lg">
      <PhotoCarousel photos={photos} firstName={firstName} />
      <Row wrap style={styles.nameRow}>
        <Text variant="display" heading={2} style={styles.name}>
          {t("profiles.nameAndAge", { name: firstName, age })}
        </Text>
        {badge ? <View>{badge}</View> : null}
      </Row>
      {children}
      <ProfileDetails details={profile} />
    </Column>
  );
}

export function ProfileSkeleton(): ReactNode {
  return (
    <Column gap="lg">
      <View style={useCarouselFrame()}>
        <Skeleton shape="photo" height="100%" />
      </View>
      <Skeleton width="48%" height={space.xxl} />
      <Skeleton shape="photo" height={120} />
    </Column>
  );
}

const styles = StyleSheet.create({
  nameRow: { justifyContent: "space-between", columnGap: space.md },
  name: { flexShrink: 1, maxWidth: "100%" },
});
