import { useIsFocused } from "expo-router";
import { createContext, type ReactNode, use, useEffect } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/device/back-button";
import { setPageTitle } from "@/device/page";
import { t } from "@/i18n";
import { Header, type HeaderProps } from "./header";
import { OfflineBanner } from "./offline-banner";
import { InFront } from "./overlay";
import { AboveKeyboard } from "./phone-parts";
import { ScrollWithFooter } from "./scroll-with-footer";
import { themedStyles } from "./theme";
import { layout, space } from "./tokens";
import { useArrivalFocus } from "./use-arrival-focus";

/** True above the tab bar, which clears the home indicator itself. */
export const AboveTabBar = createContext(false);

/** In a browser what is behind another screen stays in the page, where Tab would reach it. */
export const covered = Platform.select<object>({ web: { visibility: "hidden" } });

interface ScreenProps extends HeaderProps {
  /** False hides the header and keeps `title` for the browser tab. */
  header?: boolean;
  /** False for a screen whose list does its own scrolling. */
  scroll?: boolean;
  /** The gutter, and a gap between children. On by default when the screen scrolls. */
  padded?: boolean;
  /** The grid's width on a desktop, in place of the reading column. */
  wide?: boolean;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const {
    header = true,
    scroll = true,
    padded = scroll,
    wide,
    footer,
    children,
    ...headerProps
  } = props;
  const { title, titleContent, back, actions } = headerProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = use(AboveTabBar) ? 0 : insets.bottom;
  const focused = useIsFocused();
  const frame = useArrivalFocus(focused);
  const column = [styles.column, wide && styles.wide];
  const content = [column, padded && styles.padded];
  const pinned = footer ? (
    <View style={styles.footerRule}>
      <View style={[column, styles.footer]}>{footer}</View>
    </View>
  ) : null;

  useBackButton(focused && typeof back === "function" ? back : undefined);
  useEffect(() => {
    const app = t("common.appName");
    if (focused) setPageTitle(title && title !== app ? `${title} · ${app}` : app);
  }, [title, focused]);

  return (
    <View
      ref={frame}
      role="main"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
        !focused && covered,
      ]}
    >
      <InFront value={focused}>
        <OfflineBanner />
        {header && (title || titleContent || back || actions) ? (
          <View style={column}>
            <Header {...headerProps} />
          </View>
        ) : null}
        {scroll ? (
          <ScrollWithFooter
            footer={pinned}
            inset={bottom}
            tabIndex={Platform.OS === "web" ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[content, styles.grow]}
          >
            {children}
          </ScrollWithFooter>
        ) : (
          <AboveKeyboard style={styles.fill}>
            <View style={[content, styles.fill]}>{children}</View>
            {pinned}
          </AboveKeyboard>
        )}
      </InFront>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1, paddingBottom: space.xl },
  column: { width: "100%", maxWidth: layout.column, alignSelf: "center" },
  wide: { maxWidth: layout.wide },
  padded: { paddingHorizontal: layout.gutter, paddingTop: space.sm, gap: space.lg },
  footerRule: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  footer: { paddingHorizontal: layout.gutter, paddingVertical: space.md, gap: space.sm },
}));
