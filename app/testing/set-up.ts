// Brings the stand-ins for Reanimated, Worklets and Gesture Handler.
import "expo-router/testing-library";
import "@shopify/flash-list/jestSetup";
import { configure } from "@testing-library/react-native";
import "./stand-ins/system";
import { server } from "./outside";
import { phone, resetPhone } from "./phone";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/netinfo", () => require("./stand-ins/core").netInfo);
jest.mock(
  "react-native/Libraries/Components/ToastAndroid/ToastAndroid",
  () => require("./stand-ins/core").toastAndroid,
);
jest.mock("burnt", () => require("./stand-ins/core").burnt);
jest.mock("expo-crypto", () => require("./stand-ins/core").expoCrypto);
jest.mock("expo-secure-store", () => require("./stand-ins/core").secureStore);
jest.mock("expo-sqlite/kv-store", () => require("./stand-ins/core").kvStore);
jest.mock("expo-file-system", () => require("./stand-ins/media").fileSystem);
jest.mock("expo-image-manipulator", () => require("./stand-ins/media").imageManipulator);
jest.mock("expo-image-picker", () => require("./stand-ins/media").imagePicker);
jest.mock("expo-sharing", () => require("./stand-ins/media").sharing);
jest.mock("expo-contacts", () => require("./stand-ins/permitted").contacts);
jest.mock("expo-location", () => require("./stand-ins/permitted").location);
jest.mock("expo-notifications", () => require("./stand-ins/notifications").notifications);

// This only catches a hang: no test measures time.
configure({ asyncUtilTimeout: 20_000 });

// Replies from a real server arrive whenever they do, which React would report as a missing act().
const { error } = console;
console.error = (...parts) => String(parts[0]).includes("act(") || error(...parts);

const realFetch = globalThis.fetch;
globalThis.fetch = (...request) =>
  phone.online ? realFetch(...request) : Promise.reject(new TypeError("Network request failed"));

beforeEach(() => {
  resetPhone();
  phone.disk.set("serverUrl", server.url);
});
