import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { canChangeServer } from "@/device/default-server";
import {
  type HeldInvitation,
  holdInvitation,
  useHeldInvitation,
} from "@/features/invitations/held-invitation";
import { OpenInApp } from "@/features/invitations/open-in-app";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Mark } from "@/ui/mark";
import { Screen } from "@/ui/screen";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { AdmissionNotice } from "./admission-notice";
import { OrbitArt } from "./orbit-art";
import { ServerChoice } from "./server-choice";
import { FORM_WIDTH } from "./sign-in-page";
import { WaysIn } from "./ways-in";

function greeting(invitation: HeldInvitation | undefined): { title: string; message: string } {
  const pitch = t("accounts.welcome.pitch");
  if (!invitation) return { title: t("accounts.welcome.title"), message: pitch };
  const name = invitation.firstName;
  if (name === null) return { title: t("invitations.holder.fromOperator"), message: pitch };
  return {
    title: t("invitations.holder.from", { name }),
    message: t("invitations.holder.afterSignUp", { name }),
  };
}

export function WelcomeScreen(): ReactNode {
  const invitation = useHeldInvitation();
  const { title, message } = greeting(invitation);
  return (
    <Screen title={t("common.appName")} header={false}>
      <Column gap="lg" style={styles.page}>
        <Row style={styles.centred}>
          <Mark size={32} />
          <Text variant="title">{t("common.appName")}</Text>
        </Row>
        <OrbitArt />
        <Column gap="sm">
          <Text variant="display" heading={1} centered>
            {title}
          </Text>
          <Text color="textMuted" centered>
            {message}
          </Text>
        </Column>
        <AdmissionNotice invited={invitation !== undefined} />
        <Column gap="xs" style={styles.actions}>
          <WaysIn />
          {invitation && <OpenInApp code={invitation.code} />}
          <Row wrap gap="xs" style={styles.centred}>
            {invitation?.firstName ? (
              <Button
                small
                variant="ghost"
                label={t("invitations.holder.dismiss")}
                onPress={() => holdInvitation(undefined)}
              />
            ) : null}
            <Button
              small
              variant="ghost"
              label={t("accounts.welcome.terms")}
              onPress={() => router.push("/terms")}
            />
            <Button
              small
              variant="ghost"
              label={t("accounts.welcome.privacy")}
              onPress={() => router.push("/privacy")}
            />
            {canChangeServer && <ServerChoice />}
          </Row>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: "100%",
    maxWidth: FORM_WIDTH,
    alignSelf: "center",
    justifyContent: "center",
    paddingTop: space.sm,
    marginBottom: -space.lg,
  },
  centred: { justifyContent: "center" },
  actions: { paddingTop: space.sm },
});
