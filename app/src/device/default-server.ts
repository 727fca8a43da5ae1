import Constants from "expo-constants";

const SERVER_PORT = 8080;
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";

export const defaultServerUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:${SERVER_PORT}`;

export const canChangeServer: boolean = true;
