import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

type Role = "button" | "checkbox" | "radio" | "tab";

export async function press(name: string | RegExp, role: Role = "button") {
  const control = await waitFor(() => {
    const found = screen.getByRole(role, { name, disabled: false });
    // What has just moved takes no taps until it has settled.
    for (let view = found.parent; view; view = view.parent)
      expect(StyleSheet.flatten(view.props.style)?.pointerEvents).not.toBe("none");
    return found;
  });
  await fireEvent.press(control);
}

export async function type(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
