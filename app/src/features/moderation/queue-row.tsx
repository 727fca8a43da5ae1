import type { ReactNode } from "react";
import { View } from "react-native";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { space } from "@/ui/tokens";
import { useRoomy } from "./use-roomy";

interface QueueRowProps {
  /** Left out for a row that continues the person above. */
  person?: { name: string; note?: string | false };
  first: boolean;
  actions: ReactNode;
  children: ReactNode;
}

/** Person, matter and actions: stacked on a phone, and three columns on a desktop. */
export function QueueRow({ person, first, actions, children }: QueueRowProps): ReactNode {
  const styles = useStyles();
  const roomy = useRoomy();
  return (
    <View
      role="group"
      aria-label={person?.name}
      style={[styles.row, roomy && styles.across, person && !first && styles.ruled]}
    >
      {(person || roomy) && (
        <Column gap="xs" style={roomy && styles.person}>
          {person && (
            <Text variant="heading" heading={2}>
              {person.name}
            </Text>
          )}
          {person?.note ? (
            <Text variant="label" color="danger">
              {person.note}
            </Text>
          ) : null}
        </Column>
      )}
      <View style={roomy && styles.matter}>{children}</View>
      {actions}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.lg, gap: space.sm },
  across: { flexDirection: "row", alignItems: "flex-start", gap: space.xl },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  person: { width: 180 },
  matter: { flex: 1 },
}));
