import { Alert } from "react-native";
import { phone } from "../../testing/phone";
import { toast } from "./toast";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: () => ({}),
}));

test("words that a toast would cut off go in an alert", () => {
  const alert = jest.spyOn(Alert, "alert");
  const long = "You've sent as many requests as a day allows. You can try again tomorrow at 9:15.";
  toast.done("Saved");
  toast.error(long);

  expect(phone.toasts).toEqual(["Saved", long]);
  expect(alert.mock.calls).toEqual([["", long]]);
});
