import { useWindowDimensions } from "react-native";

/** Whether two columns fit side by side. */
export function useRoomy(): boolean {
  return useWindowDimensions().width >= 860;
}
