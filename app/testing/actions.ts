import { fireEvent, screen } from "@testing-library/react-native";

type Role = "button" | "checkbox" | "radio" | "tab";

export async function press(name: string | RegExp, role: Role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
