import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// Left on, the library would probe a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Asks for a network, not the internet: the server may be on the same Wi-Fi. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  const stop = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS reports no change that happened while the app was in the background.
  const stopAsking = watchForeground((inFront) => inFront && void NetInfo.refresh());
  return () => {
    stop();
    stopAsking();
  };
}

export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    // An iPhone is "inactive" under any system prompt, with the app still in view and running.
    if (state !== "inactive") listener(state === "active");
  });
  return () => subscription.remove();
}
