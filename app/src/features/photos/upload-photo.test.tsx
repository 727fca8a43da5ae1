import { screen } from "@testing-library/react-native";
import { pickPhotos } from "@/device/photos";
import { openAppAs } from "../../../testing/open-app";
import { members, portrait, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";
import { HEIC_HEADER } from "../../../testing/stand-ins/media";
import { uploadPhoto } from "./upload-photo";

test("HEIC photos that are labelled JPEG are encoded afresh, one at a time", async () => {
  await openAppAs(await members.signIn(server));
  await screen.findByLabelText("Step 1 of 5");
  for (const seed of [1, 2, 3]) {
    const uri = `file:///library/${seed}.jpg`;
    phone.files.set(uri, Buffer.concat([HEIC_HEADER, await portrait(seed)]));
    phone.willPick.push(uri);
  }

  const uploaded = await Promise.all((await pickPhotos(3)).map((photo) => uploadPhoto(photo)));

  expect(new Set(uploaded.map(({ handle }) => handle)).size).toBe(3);
  expect(phone.bitmaps).toEqual({ held: 0, most: 1 });
});
