import { Fragment, type ReactNode } from "react";
import { Linking, Platform, StyleSheet } from "react-native";
import { Text } from "@/ui/text";
import type { ColorRole } from "@/ui/tokens";
import { linksIn } from "./links";

/** A real anchor in a browser, so that it can be copied or opened in a new tab. */
function opens(href: string): object {
  if (Platform.OS !== "web") return { onPress: () => Linking.openURL(href).catch(() => {}) };
  return { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } };
}

export function LinkedText({ text, color }: { text: string; color: ColorRole }): ReactNode {
  const links = linksIn(text);
  return (
    <Text color={color}>
      {links.map(({ href, start, end }, index) => (
        <Fragment key={start}>
          {text.slice(links[index - 1]?.end ?? 0, start)}
          <Text role="link" color={color} style={styles.link} {...opens(href)}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end ?? 0)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
