import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { fonts } from "./tokens";

export const fontFiles = {
  [fonts.serif]: Fraunces_600SemiBold,
  [fonts.regular]: Figtree_400Regular,
  [fonts.strong]: Figtree_600SemiBold,
};
