import { photoLimits, photoSize } from "@orbit/contract/api/photos";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { decodePhoto } from "./decode.ts";

const [RED, GREEN, BLUE, YELLOW, WHITE] = [
  [220, 40, 40],
  [40, 160, 70],
  [50, 70, 170],
  [240, 220, 50],
  [255, 255, 255],
];
const UPRIGHT = [RED, GREEN, BLUE, YELLOW];

/** A picture with a colour in each quarter, which shows any turn or flip. */
function quarters(width = 120, height = 80) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      pixels.set(UPRIGHT[(y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1)], (y * width + x) * 3);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function expectQuarters(file, colours, tolerance = 12) {
  const { data, info } = await sharp(file).raw().toBuffer({ resolveWithObject: true });
  expect(info.channels).toBe(3);
  for (const [index, colour] of colours.entries()) {
    const x = Math.floor(info.width * (index % 2 ? 0.75 : 0.25));
    const y = Math.floor(info.height * (index > 1 ? 0.75 : 0.25));
    for (const [channel, value] of colour.entries())
      expect(Math.abs(data[(y * info.width + x) * 3 + channel] - value)).toBeLessThanOrEqual(
        tolerance,
      );
  }
}

const sizeOf = async (file) => {
  const { width, height } = await sharp(file).metadata();
  return [width, height];
};

// Where the EXIF standard says each stored pixel belongs in the upright picture.
test.each([
  [1, (x, y) => [x, y]],
  [2, (x, y) => [119 - x, y]],
  [3, (x, y) => [119 - x, 79 - y]],
  [4, (x, y) => [x, 79 - y]],
  [5, (x, y) => [y, x]],
  [6, (x, y) => [119 - y, x]],
  [7, (x, y) => [119 - y, 79 - x]],
  [8, (x, y) => [y, 79 - x]],
])("EXIF orientation %i comes out upright", async (orientation, uprightAt) => {
  const upright = await quarters().raw().toBuffer();
  const [width, height] = orientation > 4 ? [80, 120] : [120, 80];
  const stored = Buffer.alloc(upright.length);
  for (let index = 0; index < width * height; index++) {
    const [x, y] = uprightAt(index % width, Math.floor(index / width));
    upright.copy(stored, index * 3, (y * 120 + x) * 3, (y * 120 + x + 1) * 3);
  }
  const files = await decodePhoto(
    await sharp(stored, { raw: { width, height, channels: 3 } })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer(),
  );
  for (const size of photoSize.options) {
    expect(await sizeOf(files[size])).toEqual([120, 80]);
    await expectQuarters(files[size], UPRIGHT);
  }
});

test.each([
  ["a 16-bit PNG", () => quarters().toColourspace("rgb16").png(), { depth: "ushort" }, 12],
  ["a palette PNG", () => quarters().png({ palette: true }), { isPalette: true }, 12],
  ["an interlaced PNG", () => quarters().png({ progressive: true }), { isProgressive: true }, 12],
  ["a progressive JPEG", () => quarters().jpeg({ progressive: true }), { isProgressive: true }, 12],
  ["a Display P3 JPEG", () => quarters().withIccProfile("p3").jpeg(), { hasProfile: true }, 12],
  // Inks cannot make every colour of a screen.
  [
    "a CMYK JPEG",
    () => quarters().withIccProfile("cmyk").toColourspace("cmyk").jpeg(),
    { space: "cmyk" },
    45,
  ],
  [
    "a CMYK JPEG with no profile",
    () => quarters().toColourspace("cmyk").jpeg(),
    { space: "cmyk", hasProfile: false },
    45,
  ],
])("%s keeps its colours", async (_, make, traits, tolerance) => {
  const upload = await make().toBuffer();
  expect(await sharp(upload).metadata()).toMatchObject(traits);
  await expectQuarters((await decodePhoto(upload)).full, UPRIGHT, tolerance);
});

test.each(["srgb", "rgb16", "b-w", "grey16"])(
  "what is transparent in a %s PNG turns white",
  async (space) => {
    const create = { width: 40, height: 40, channels: 4, background: "#0000" } as const;
    const files = await decodePhoto(await sharp({ create }).toColourspace(space).png().toBuffer());
    await expectQuarters(files.full, [WHITE, WHITE, WHITE, WHITE]);
  },
);

test("a Samsung JPEG, whose scan header a strict decoder refuses, works", async () => {
  const jpeg = await quarters().jpeg().toBuffer();
  const scan = jpeg.indexOf(Buffer.from([0xff, 0xda]));
  const end = scan + 2 + jpeg.readUInt16BE(scan + 2);
  jpeg.fill(0, end - 3, end);
  await expect(sharp(jpeg).raw().toBuffer()).rejects.toThrow(/SOS parameters/);
  await expectQuarters((await decodePhoto(jpeg)).full, UPRIGHT);
});

test("a motion photo loses its video and its place", async () => {
  const still = await quarters()
    .withExif({
      IFD0: { Make: "SecretCam" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretPlace</x:xmpmeta>')
    .jpeg()
    .toBuffer();
  expect(await sharp(still).metadata()).toMatchObject({
    exif: expect.anything(),
    xmp: expect.anything(),
  });
  const files = await decodePhoto(
    Buffer.concat([still, Buffer.from("\0\0\0\x18ftypmp42SecretVideo".repeat(99))]),
  );
  for (const file of Object.values(files)) {
    expect((await sharp(file).metadata()).exif).toBeUndefined();
    expect(Buffer.from(file).includes("Secret")).toBe(false);
    await expectQuarters(file, UPRIGHT);
  }
});

test.each([
  [
    [2400, 3200],
    [1200, 1600],
    [600, 800],
    [192, 256],
  ],
  [
    [4000, 2],
    [1600, 1],
    [1600, 1],
    [1600, 1],
  ],
  [
    [1, 1],
    [1, 1],
    [1, 1],
    [1, 1],
  ],
])("a %j photo is kept in three sizes", async ([width, height], ...expected) => {
  const create = { width, height, channels: 3, background: "teal" } as const;
  const { full, card, avatar } = await decodePhoto(await sharp({ create }).png().toBuffer());
  expect(await Promise.all([full, card, avatar].map(sizeOf))).toEqual(expected);
});

const half = async (image) => {
  const file = await image.toBuffer();
  return file.subarray(0, file.length / 2);
};

test.each([
  ["an empty file", "emptyPhoto", /empty/, () => Buffer.alloc(0)],
  ["text", "unsupportedPhoto", /JPEG or PNG/, () => Buffer.from("not a photo")],
  [
    "an SVG",
    "unsupportedPhoto",
    /JPEG or PNG/,
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ["a GIF", "unsupportedPhoto", /GIF/, () => quarters().gif().toBuffer()],
  ["a WebP", "unsupportedPhoto", /WEBP/, () => quarters().webp().toBuffer()],
  ["a HEIC", "heicPhoto", /HEIC/, () => Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic")],
  ["half a JPEG", "damagedPhoto", /damaged/, () => half(quarters(600, 400).jpeg())],
  [
    "half a progressive JPEG",
    "damagedPhoto",
    /damaged/,
    () => half(quarters(600, 400).jpeg({ progressive: true })),
  ],
  ["half a PNG", "damagedPhoto", /damaged/, () => half(quarters(600, 400).png())],
  [
    "a JPEG's first bytes",
    "damagedPhoto",
    /damaged/,
    () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16]),
  ],
])("%s is refused as %s", async (_, code, cause, make) => {
  await expect(decodePhoto(await make())).rejects.toMatchObject({
    code,
    field: "body",
    message: expect.stringMatching(cause),
  });
});

test("too many pixels are refused from the header alone", async () => {
  const jpeg = await quarters().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  const side = Math.ceil(Math.sqrt(photoLimits.pixels));
  jpeg.writeUInt16BE(side, frame + 5);
  jpeg.writeUInt16BE(side, frame + 7);
  // Decoding would have found the pixels missing, and called it damaged.
  await expect(decodePhoto(jpeg)).rejects.toMatchObject({ code: "tooManyPixels", status: 413 });
});

test("two photos are decoded at a time, and a flood is turned away", async () => {
  const jpeg = await quarters().jpeg().toBuffer();
  const gate = Promise.withResolvers();
  const { toBuffer } = sharp.prototype;
  const decodes = vi.spyOn(sharp.prototype, "toBuffer").mockImplementation(async function (
    ...options
  ) {
    await gate.promise;
    return toBuffer.apply(this, options);
  });
  onTestFinished(() => decodes.mockRestore());

  const outcomes = [];
  const all = Array.from({ length: 40 }, () =>
    decodePhoto(jpeg).then(
      () => outcomes.push("done"),
      ({ code }) => outcomes.push(code),
    ),
  );
  await expect.poll(() => outcomes, { timeout: 20_000 }).toEqual(Array(6).fill("photosBusy"));
  expect(decodes).toHaveBeenCalledTimes(2);
  gate.resolve();
  await Promise.all(all);
  expect(outcomes.filter((outcome) => outcome === "done")).toHaveLength(34);
});
