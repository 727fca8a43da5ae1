import { randomBytes } from "node:crypto";
import { createTestDatabase } from "../../server/src/testing/test-database.ts";
import { Server } from "../support/server.ts";

export type Cluster = AsyncDisposable & { nodes: [Server, Server, Server]; databaseUrl: string };

export const bucket = {
  url: process.env.TEST_S3_URL!,
  region: "us-east-1",
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID!,
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY!,
};

export function clusterSettings(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    S3_BUCKET_URL: bucket.url,
    S3_ACCESS_KEY_ID: bucket.accessKeyId,
    S3_SECRET_ACCESS_KEY: bucket.secretAccessKey,
    ORBIT_TOKEN_KEY: randomBytes(32).toString("hex"),
    ORBIT_CONTACT_KEY: randomBytes(32).toString("hex"),
  };
}

/** Three processes, started at once on an empty database: a new one, unless it is given. */
export async function startCluster(given?: string): Promise<Cluster> {
  await using stack = new AsyncDisposableStack();
  const databaseUrl = given ?? stack.use(await createTestDatabase())!.url;
  const env = clusterSettings(databaseUrl);
  const start = () => stack.use(new Server({ env })).start();
  const nodes = await Promise.all([start(), start(), start()]);
  const kept = stack.move();
  return { nodes, databaseUrl, [Symbol.asyncDispose]: () => kept.disposeAsync() };
}
