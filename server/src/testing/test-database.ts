import pg from "pg";
import { newId } from "#platform/ids";

/** A new PostgreSQL database when `TEST_DATABASE_URL` is set. Otherwise tests run on SQLite, and there is none. */
export async function createTestDatabase(): Promise<
  (AsyncDisposable & { url: string }) | undefined
> {
  const connectionString = process.env.TEST_DATABASE_URL;
  if (!connectionString) return undefined;
  const admin = new pg.Pool({ connectionString, max: 1 });
  const name = `test_${newId()}`;
  await admin.query(`create database ${name}`);
  const url = new URL(connectionString);
  url.pathname = name;
  return {
    url: url.href,
    async [Symbol.asyncDispose](): Promise<void> {
      await admin.query(`drop database ${name} with (force)`);
      await admin.end();
    },
  };
}
