import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// Left on, the library would probe a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Asks for a network, not the internet: the server may be on the same Wi-Fi. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
}
