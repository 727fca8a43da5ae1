import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo, Platform } from "react-native";
import { press } from "../../testing/actions";
import { openApp, openAppAs, setNetwork } from "../../testing/open-app";
import { members, server } from "../../testing/outside";
import { phone, pressBack } from "../../testing/phone";

const button = (name: string) => screen.queryByRole("button", { name });

test("on iOS a sheet gives way to the share sheet, which would open beneath it", async () => {
  await openAppAs(await members.join(server, "Ana"), "/invitations");
  await press("New invitation");
  await press("Create link");
  await press("Share link");
  expect(button("Share link") === null).toBe(Platform.OS === "ios");

  await act(async () => phone.shareSheet?.close());
  expect(button("Share link")).toBeOnTheScreen();
});

test("a sheet does not stay over the screen that a link opens", async () => {
  await openAppAs(await members.join(server, "Ben"), "/invitations");
  await press("New invitation");
  const submit = () => screen.queryByText("Create link", { includeHiddenElements: true });

  await act(async () => router.navigate("/terms"));
  expect(submit()).toBeNull();
  await act(async () => router.back());
  expect(submit()).toBeOnTheScreen();
});

test("Android's Back takes one step within a screen, as the header's does", async () => {
  await openApp("/welcome");
  await press("Continue with email");
  await press("Create an account");
  expect(button("Sign in")).toBeNull();

  if (Platform.OS === "android") await act(async () => void pressBack());
  else await press("Back");
  expect(button("Sign in")).toBeOnTheScreen();
});

test("a photo that failed offline is loaded again when the network returns", async () => {
  await openAppAs(await members.join(server, "Cam"), "/me");
  const image = () =>
    screen.getByLabelText(/^Photo 1 of/).queryAll(({ props }) => props.onError)[0]!;
  await waitFor(image);
  await setNetwork(false);
  await fireEvent(image(), "error", { nativeEvent: { error: "offline" } });
  const failed = image();

  await setNetwork(true);
  expect(image() === failed).toBe(false);
});

test("a screen reader hears once that the network has gone, however many screens are open", async () => {
  await openAppAs(await members.join(server, "Dee"), "/settings");
  await press("Chat");
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();

  await setNetwork(false);

  expect(announce.mock.calls).toEqual([["Offline"]]);
});
