import { type OwnProfile, profileLimits, profileRoutes } from "@orbit/contract/api/profiles";
import { ageOn } from "@orbit/contract/birth-date";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMe, useRoute } from "@/data/use-route";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Loaded } from "@/ui/error-state";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { Notice } from "@/ui/notice";
import { Photo } from "@/ui/photo";
import { Screen } from "@/ui/screen";
import { Skeleton } from "@/ui/skeleton";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { ProfileDetails } from "./profile-details";

const edit = (): void => router.push("/profile/edit");

export function MyProfileScreen(): ReactNode {
  const profile = useRoute(profileRoutes.own);
  return (
    <Screen
      title={t("profiles.mine.title")}
      actions={
        <IconButton
          icon="settings"
          label={t("profiles.mine.settings")}
          onPress={() => router.push("/settings")}
        />
      }
    >
      <Loaded
        query={profile}
        skeleton={
          <Column gap="lg">
            <Skeleton shape="photo" height="auto" style={styles.mosaic} />
            <Skeleton width="48%" height={space.xxl} />
            <Skeleton height={52} />
          </Column>
        }
      >
        {(own) => <MyProfile profile={own} />}
      </Loaded>
    </Screen>
  );
}

function MyProfile({ profile }: { profile: OwnProfile }): ReactNode {
  const { firstName, birthDate, photos, audiences } = profile;
  const paused = useMe().data?.paused;
  return (
    <>
      {paused && <Notice icon="circlePause" message={t("profiles.mine.paused")} />}
      {photos.length < profileLimits.minPhotos && (
        <Notice
          accent
          icon="imagePlus"
          message={t("profiles.mine.photosMissing", { min: profileLimits.minPhotos })}
        />
      )}
      {photos.length > 0 && <Mosaic photos={photos} />}
      <Text variant="display" heading={2}>
        {t("profiles.nameAndAge", { name: firstName, age: ageOn(birthDate, Date.now()) })}
      </Text>
      <Row wrap>
        <Button icon="pencil" label={t("common.edit")} style={styles.action} onPress={edit} />
        <Button
          icon="eye"
          variant="secondary"
          label={t("profiles.mine.preview")}
          style={styles.action}
          onPress={() => router.push("/profile/preview")}
        />
      </Row>
      {!profile.bio && !profile.interests && (
        <Notice
          icon="sparkles"
          title={t("profiles.mine.bareTitle")}
          message={t("profiles.mine.bare")}
        />
      )}
      <ProfileDetails details={profile} audiences={audiences} />
    </>
  );
}

function AddTile(): ReactNode {
  return (
    <Touchable aria-label={t("profiles.photos.add")} onPress={edit} style={styles.fill}>
      <Photo
        url={null}
        placeholder={<Icon name="imagePlus" size={22} color="textMuted" />}
        style={styles.fill}
      />
    </Touchable>
  );
}

/** The main photo large, and the others in two rows beside it. */
function Mosaic({ photos }: Pick<OwnProfile, "photos">): ReactNode {
  const [main, ...others] = photos.map(({ url }, index) => (
    <Photo
      key={url}
      url={url}
      label={t("profiles.photos.numbered", { position: index + 1, total: photos.length })}
      style={styles.fill}
    />
  ));
  // Three would leave one of them a wide slot, which cuts off a face.
  if (others.length === 3) others.push(<AddTile key="add" />);
  const split = Math.floor(others.length / 2);
  return (
    <View style={[styles.mosaic, styles.row]}>
      {main}
      {others.length > 0 && (
        <Column gap="xs" style={styles.fill}>
          {split > 0 && <View style={[styles.fill, styles.row]}>{others.slice(0, split)}</View>}
          <View style={[styles.fill, styles.row]}>{others.slice(split)}</View>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { aspectRatio: 3 / 2, borderRadius: radius.photo, overflow: "hidden" },
  row: { flexDirection: "row", gap: space.xs },
  fill: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1, minWidth: "45%" },
});
