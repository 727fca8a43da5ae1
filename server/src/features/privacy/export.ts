import { setImmediate } from "node:timers/promises";
import { Zip, ZipDeflate, ZipPassThrough } from "fflate";
import { photoFilesOf } from "#features/photos/own-photos";
import type { Context } from "#platform/context";

/** How much text is compressed in one turn of the event loop. */
const PIECE = 64 * 1024;

const README = `Your data from Orbit

Each .json file is a list of records. Times are milliseconds since 1 January 1970, UTC.
The photos folder holds the photos that you uploaded, at the size that the server keeps.

Your phone number, your contacts and the people you hide from are stored only as keyed hashes.
They cannot be read back, so they appear here as counts and dates.
`;

interface Entry {
  readonly file: ZipDeflate | ZipPassThrough;
  readonly content: AsyncIterable<Uint8Array> | Uint8Array[];
}

async function* jsonList(records: AsyncIterable<object>): AsyncIterable<Uint8Array> {
  let text = "[";
  let separator = "\n";
  for await (const record of records) {
    text += separator + JSON.stringify(record, null, 2);
    separator = ",\n";
    if (text.length < PIECE) continue;
    yield Buffer.from(text);
    text = "";
  }
  yield Buffer.from(`${text}\n]\n`);
}

async function* entriesOf(context: Context, userId: string): AsyncIterable<Entry> {
  yield { file: new ZipDeflate("README.txt"), content: [Buffer.from(README)] };
  for (const feature of context.features) {
    for (const [name, records] of Object.entries(feature.export?.(context, userId) ?? {}))
      yield { file: new ZipDeflate(`${name}.json`), content: jsonList(records) };
  }
  for await (const { name, bytes } of photoFilesOf(context, userId))
    yield { file: new ZipPassThrough(name), content: [bytes] };
}

async function* zipped(entries: AsyncIterable<Entry>): AsyncIterable<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    written.push(bytes);
  });
  for await (const { file, content } of entries) {
    zip.add(file);
    for await (const bytes of content) {
      file.push(bytes);
      yield* written.splice(0);
      await setImmediate();
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* written;
}

/** A zip that is made as it is read, so a slow download holds only one piece in memory. */
export function exportMember(context: Context, userId: string): Response {
  async function* pieces(): AsyncIterable<Uint8Array> {
    try {
      yield* zipped(entriesOf(context, userId));
    } catch (err) {
      // The reply has begun, so all that is left is to break it off.
      context.log.error({ err }, "export failed");
      throw new Error("The export was broken off");
    }
  }
  return new Response(ReadableStream.from(pieces()), {
    headers: {
      "content-type": "application/zip",
      "content-disposition": 'attachment; filename="orbit-data.zip"',
      "cache-control": "no-store",
    },
  });
}
