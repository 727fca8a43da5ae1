import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { MenuButton, type MenuItem } from "@/ui/menu";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import type { Answers } from "./answers";

interface AnswerButtonsProps {
  answers: Answers;
  name: string;
  /** For a row in a list, where screen readers need to hear whom each button answers. */
  inRow?: { accept: string; decline: string };
  moreItems?: MenuItem[];
}

export function AnswerButtons(props: AnswerButtonsProps): ReactNode {
  const { answers, name, inRow, moreItems = [] } = props;
  const { accept, decline, accepting, declining, disabledReason } = answers;
  // Full-size buttons would each print the reason, so it is said once beneath them both.
  const shared = inRow ? { small: true, disabledReason } : {};
  const offline = Boolean(disabledReason);
  const chatOnly: MenuItem = {
    icon: "messageCircle",
    label: t("connections.quiet.accept"),
    hint: t("connections.quiet.hint"),
    disabledReason,
    onPress: () => accept(true),
  };
  return (
    <>
      <Row wrap>
        <Button
          {...shared}
          label={t("connections.accept")}
          accessibilityLabel={inRow?.accept}
          busy={accepting}
          disabled={offline || declining}
          onPress={() => accept()}
          style={styles.button}
        />
        <Button
          {...shared}
          variant="secondary"
          label={t("connections.decline")}
          accessibilityLabel={inRow?.decline}
          busy={declining}
          disabled={offline || accepting}
          onPress={decline}
          style={styles.button}
        />
        <MenuButton
          label={t("connections.otherAnswers", { name })}
          title={name}
          items={[chatOnly, ...moreItems]}
        />
      </Row>
      {offline && !inRow && (
        <Text variant="label" color="textMuted" centered>
          {disabledReason}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
