import type { Face } from "@orbit/contract/api/orbit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Note } from "@/features/connections/note";
import { openPerson } from "@/features/orbit/open-person";
import { formatAge } from "@/i18n/dates";
import { Avatar, FaceStack } from "@/ui/photo";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";

const AVATAR = 56;

interface PersonRowProps {
  person: Face;
  /** In place of the person's name. */
  title?: string;
  /** Why they are here, with the faces of the people whom it names. */
  reason: string;
  faces?: Face[];
  item: { note: string | null; createdAt: number };
  /** The buttons. */
  children?: ReactNode;
}

/** The layout that requests and introductions share. */
export function PersonRow(props: PersonRowProps): ReactNode {
  const { person, title = person.firstName, reason, faces = [], item } = props;
  const summary = (
    <Row gap="md">
      <Avatar url={person.avatarUrl} size={AVATAR} />
      <Column gap="xs" style={styles.fill}>
        <Row>
          <Text variant="heading" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatAge(item.createdAt)}
          </Text>
        </Row>
        <Row gap="xs">
          {faces.length > 0 && <FaceStack faces={faces} size={24} />}
          <Text variant="label" color="textMuted" style={styles.fill}>
            {reason}
          </Text>
        </Row>
      </Column>
    </Row>
  );
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Touchable role="link" onPress={() => openPerson(person.personId)}>
        {summary}
      </Touchable>
      <Note text={item.note} />
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.lg },
  fill: { flex: 1 },
});
