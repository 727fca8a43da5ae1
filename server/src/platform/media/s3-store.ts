import { SECOND } from "@orbit/contract/time";
import { AwsClient } from "aws4fetch";
import { OperatorError } from "../operator-error.ts";
import type { MediaStore } from "./media-store.ts";

export interface Bucket {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const TIMEOUT_MS = 30 * SECOND;

/** Keys and error codes need no unescaping, since the server makes the first and S3 the second. */
function textsOf(tag: string, xml: string): string[] {
  return xml.match(new RegExp(`(?<=<${tag}>)[^<]*`, "g")) ?? [];
}

/** Opens the bucket, and refuses one that it cannot list. */
export async function openS3MediaStore({ url, ...account }: Bucket): Promise<MediaStore> {
  const client = new AwsClient({ ...account, service: "s3", retries: 4 });

  /** Gives no reply for a key that is missing. */
  async function send(
    method: string,
    path: string,
    body?: Uint8Array,
  ): Promise<Buffer | undefined> {
    const response = await client.fetch(`${url.replace(/\/$/, "")}/${path}`, {
      method,
      body: body && new Uint8Array(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const reply = Buffer.from(await response.arrayBuffer());
    if (response.ok) return reply;
    const [code = "no reason"] = textsOf("Code", reply.toString());
    if (code === "NoSuchKey") return undefined;
    throw new OperatorError(`S3 answered ${method} with ${response.status} (${code})`);
  }

  await send("GET", "?list-type=2&max-keys=1").catch((error: Error) => {
    const reason = error.cause instanceof Error ? error.cause.message : error.message;
    throw new OperatorError(`Cannot use the bucket at S3_BUCKET_URL: ${reason}.`, { cause: error });
  });

  return {
    put: async (key, bytes) => void (await send("PUT", key, bytes)),
    get: (key) => send("GET", key),
    remove: async (key) => void (await send("DELETE", key)),
    async *keys(): AsyncGenerator<string> {
      for (let after = "", more = true; more; ) {
        const page = String(await send("GET", `?list-type=2&start-after=${after}`));
        const keys = textsOf("Key", page);
        yield* keys;
        after = keys.at(-1) ?? after;
        more = textsOf("IsTruncated", page)[0] === "true";
      }
    },
  };
}
