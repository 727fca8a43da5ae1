import { Fragment, type ReactNode } from "react";
import { Linking, Platform, StyleSheet, type TextStyle } from "react-native";
import { Text } from "@/ui/text";
import type { ColorRole } from "@/ui/tokens";
import { linksIn } from "./links";

/** A real anchor in a browser, so that it can be copied or opened in a new tab. */
function opens(href: string): object {
  if (Platform.OS !== "web") return { onPress: () => Linking.openURL(href).catch(() => {}) };
  return { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } };
}

interface LinkedTextProps {
  text: string;
  color: ColorRole;
  style: TextStyle;
}

export function LinkedText({ text, color, style }: LinkedTextProps): ReactNode {
  const links = linksIn(text);
  return (
    <Text color={color} style={style}>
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
