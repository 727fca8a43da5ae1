import { line, required } from "@orbit/contract/text";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { z } from "zod";
import { phone } from "../../testing/phone";
import { Button } from "./button";
import { confirm, DialogHost } from "./dialog";
import { FormField, useZodForm } from "./form";
import { MenuButton } from "./menu";

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const show = (ui: ReactNode) =>
  render(<SafeAreaProvider initialMetrics={metrics}>{ui}</SafeAreaProvider>);
const press = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

test("a disabled button says why, and neither it nor a busy one can be pressed", async () => {
  const onPress = jest.fn();
  await show(
    <>
      <Button label="Request" disabledReason="Ask again in March." onPress={onPress} />
      <Button label="Block" small disabledReason="You're offline." onPress={onPress} />
      <Button label="Send" busy onPress={onPress} />
    </>,
  );
  for (const name of ["Request", "Block", "Send"]) await press(name);

  expect(onPress).not.toHaveBeenCalled();
  expect(screen.getByText("Ask again in March.")).toBeOnTheScreen();
  expect(phone.toasts).toEqual(["You're offline."]);
});

test("a form counts an emoji as one character, and submits the schema's tidied value", async () => {
  const saved = jest.fn();
  function NameForm() {
    const form = useZodForm(z.object({ name: required(line(2)) }), { name: "" });
    return (
      <>
        <FormField control={form.control} name="name" label="Name" limit={2} />
        <Button label="Save" onPress={form.handleSubmit((values) => saved(values))} />
      </>
    );
  }
  await show(<NameForm />);

  await fireEvent.changeText(screen.getByLabelText("Name"), "👩‍👩‍👧ab");
  await press("Save");
  expect(await screen.findByText("Keep this to 2 characters or fewer.")).toBeOnTheScreen();
  expect(screen.getByText("3/2")).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText("Name"), " 👩‍👩‍👧a ");
  await press("Save");
  expect(saved.mock.calls).toEqual([[{ name: "👩‍👩‍👧a" }]]);
});

test("a menu closes on a choice, and the dialog that follows gives the answer", async () => {
  const answers: boolean[] = [];
  const ask = async () => answers.push(await confirm({ title: "Block Sam?", confirmLabel: "Yes" }));
  await show(
    <>
      <MenuButton title="Sam" items={[{ label: "Block", onPress: ask }, false]} />
      <DialogHost />
    </>,
  );

  for (const choice of ["Cancel", "Yes"]) {
    await press("More");
    await press("Block");
    expect(screen.queryByRole("button", { name: "Block" })).toBeNull();
    await press(choice);
  }
  await act(async () => {});

  expect(answers).toEqual([false, true]);
});
