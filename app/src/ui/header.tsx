import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { IconButton } from "./icon-button";
import { goBack } from "./navigation";
import { Text } from "./text";
import { layout, space } from "./tokens";

export interface HeaderProps {
  /** The screen's heading, and the browser tab's title. */
  title?: string;
  /** Drawn in place of the title, such as a chat's face and name. */
  titleContent?: ReactNode;
  /** Shows Back. A path is where it leads after a deep link; a function replaces going back. */
  back?: boolean | Href | (() => unknown);
  /** Buttons at the header's end. */
  actions?: ReactNode;
}

export function Header({ title, titleContent, back, actions }: HeaderProps): ReactNode {
  return (
    <View style={[styles.header, !back && styles.topLevel]}>
      {back ? (
        <IconButton
          icon="arrowLeft"
          label={t("common.back")}
          onPress={typeof back === "function" ? back : () => goBack(back === true ? "/" : back)}
        />
      ) : null}
      <View style={back ? styles.title : styles.wholeTitle}>
        {titleContent ??
          (title ? (
            <Text variant={back ? "heading" : "title"} heading={1} numberOfLines={2}>
              {title}
            </Text>
          ) : null)}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.xs,
  },
  topLevel: {
    minHeight: 64,
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignContent: "center",
    paddingVertical: space.sm,
    paddingStart: layout.gutter,
    paddingEnd: space.sm,
  },
  title: { flex: 1, alignItems: "flex-start" },
  // Large text pushes the buttons to a line of their own, rather than break a word.
  wholeTitle: { flexGrow: 1, flexShrink: 1, alignItems: "flex-start" },
  actions: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
