import type { ExpoConfig } from "expo/config";

export default {
  name: "Orbit",
  slug: "orbit",
  scheme: "orbit",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  plugins: [["expo-router", { asyncRoutes: false, sitemap: false }]],
} satisfies ExpoConfig;
