import { run } from "./run.ts";
import { startPostgres } from "./services/postgres.ts";
import { ensurePrograms } from "./services/programs.ts";
import { startSeaweed } from "./services/seaweed.ts";

export async function testCluster(args: string[]): Promise<void> {
  await ensurePrograms();
  console.error("Starting PostgreSQL and SeaweedFS…");
  await using postgres = await startPostgres();
  await using seaweed = await startSeaweed();
  const env = {
    TEST_DATABASE_URL: postgres.url,
    TEST_S3_URL: seaweed.bucketUrl,
    TEST_S3_ACCESS_KEY_ID: seaweed.accessKeyId,
    TEST_S3_SECRET_ACCESS_KEY: seaweed.secretAccessKey,
  };
  await run("vitest", ["run", "--project=server", "--project=cluster", ...args], { env });
}
