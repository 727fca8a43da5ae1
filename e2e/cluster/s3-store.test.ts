import { expect, test } from "vitest";
import { chunksOf } from "../../server/src/platform/database/sql.ts";
import { openS3MediaStore } from "../../server/src/platform/media/s3-store.ts";
import { bucket } from "./cluster.ts";

test("stores, lists past one page and removes", async () => {
  const store = await openS3MediaStore(bucket);
  const keys = Array.from({ length: 1010 }, (_, index) => `listed-${index}`);
  for (const chunk of chunksOf(keys, 20)) {
    await Promise.all(chunk.map((key) => store.put(key, Buffer.from(key))));
  }
  const listed = (await Array.fromAsync(store.keys())).filter((key) => key.startsWith("listed-"));
  expect(listed.sort()).toEqual(keys.sort());

  expect(await store.get("listed-7")).toEqual(Buffer.from("listed-7"));
  await store.remove("listed-7");
  await store.remove("listed-7");
  expect(await store.get("listed-7")).toBeUndefined();
});

test("a wrong secret or bucket is refused at start", async () => {
  await expect(openS3MediaStore({ ...bucket, secretAccessKey: "wrong" })).rejects.toThrow(
    /SignatureDoesNotMatch/,
  );
  await expect(openS3MediaStore({ ...bucket, url: `${bucket.url}-other` })).rejects.toThrow(
    /NoSuchBucket/,
  );
});
