// The parts of React Native itself that talk to the system.
import { Alert, AppState, BackHandler, Share } from "react-native";
import { appStateListeners, backListeners, phone } from "../phone";

Alert.alert = (title, message) => void phone.toasts.push(message ?? title ?? "");

Object.assign(AppState, {
  addEventListener(event: string, listener: (state: string) => void) {
    if (event === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
});

Object.assign(BackHandler, {
  addEventListener(_event: string, listener: () => unknown) {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  },
});

Share.share = ({ message }) =>
  new Promise((resolve) => {
    const close = () => {
      phone.shareSheet = undefined;
      resolve({ action: "sharedAction", activityType: undefined });
    };
    phone.shareSheet = { message, close };
  });
