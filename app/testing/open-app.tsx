import { join } from "node:path";
import { act, cleanup, render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { queryClient, session } from "@/data/session";
import { server } from "./outside";
import { phone, setOnline } from "./phone";

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

/** Starts the whole app from what the phone has stored, as if opened by a link to `path`. */
export async function openApp(path = "/") {
  await render(
    <ExpoRoot context={getMockContext(join(__dirname, "../src/app"))} location={path} />,
  );
}

export function openAppAs({ id, token }: { id: string; token: string }, path?: string) {
  phone.disk.set("hasSecret/session", "yes");
  phone.keychain.set("session", JSON.stringify({ token, userId: id, serverUrl: server.url }));
  return openApp(path);
}

/** Ends the app's process: only what is on the phone's disk is left. */
export async function quitApp() {
  await cleanup();
  session.close();
  queryClient.clear();
}

export function setNetwork(online: boolean) {
  return act(async () => setOnline(online));
}

afterEach(async () => {
  await quitApp();
  setOnline(true);
});
