import type { TextInputProps } from "react-native";

export const emailInput = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextInputProps;

export const phoneInput = { inputMode: "tel", autoComplete: "tel" } satisfies TextInputProps;
