import { modelName } from "expo-device";

/** The model, and not the name that its owner gave it, which often holds their own. */
export function deviceName(): string | undefined {
  return modelName ?? undefined;
}
