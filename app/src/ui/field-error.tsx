import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Icon } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";

export function FieldError({ id, error }: { id?: string; error?: string }): ReactNode {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  if (!error) return null;
  return (
    <Row role="alert">
      <Icon name="circleAlert" size={16} color="danger" />
      <Text id={id} variant="label" color="danger" style={{ flex: 1 }}>
        {error}
      </Text>
    </Row>
  );
}
