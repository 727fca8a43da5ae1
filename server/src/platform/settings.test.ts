import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { readSettings, settingNames } from "./settings.ts";

test("the manual lists every setting once", () => {
  const manual = readFileSync(new URL("../../../docs/settings.md", import.meta.url), "utf8");
  expect(manual.match(/(?<=^\| `)[A-Z][A-Z\d_]+/gm)?.toSorted()).toEqual(settingNames.toSorted());
});

test("values are read as people leave them in a file", () => {
  const settings = readSettings({
    ORBIT_PORT: " ",
    ORBIT_TOKEN_KEY: `${"AB".repeat(32)}\r\n`,
    ORBIT_PUBLIC_URL: "HTTPS://Orbit.example.edu/",
    ORBIT_EMAIL_DOMAINS: "example.edu, example.org,",
    ORBIT_INVITE_ONLY: "Yes",
  });
  expect(settings).toMatchObject({
    ORBIT_PORT: 8080,
    ORBIT_TOKEN_KEY: "AB".repeat(32),
    ORBIT_PUBLIC_URL: "https://orbit.example.edu",
    ORBIT_EMAIL_DOMAINS: ["example.edu", "example.org"],
    ORBIT_INVITE_ONLY: true,
  });
});

test.for([
  ["ORBIT_PUBLIC_URL", "https://example.edu/orbit", "an address with no path"],
  ["ORBIT_EMAIL_DOMAINS", "*.example.edu", "whole domains"],
  ["ORBIT_EMAIL_DOMAINS", "example.edu;example.org", "whole domains"],
  ["SMTP_FROM", "Orbit", "an email address"],
  ["SMTP_URL", "smtps://me:pass#word@mail.example.edu", "a valid address, with any #"],
] as const)("%s=%s is refused, since it could never work", ([name, value, expected]) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name}: expected ${expected}`);
});

test("machines that share a database and a bucket must be given their keys", () => {
  const shared = {
    DATABASE_URL: "postgres://db.example/orbit",
    S3_BUCKET_URL: "https://s3.example/orbit",
    S3_ACCESS_KEY_ID: "id",
    S3_SECRET_ACCESS_KEY: "secret",
  };
  expect(() => readSettings(shared)).toThrow(/needs ORBIT_TOKEN_KEY and ORBIT_CONTACT_KEY/);
});

test("a refusal never repeats the value, which may be a secret", () => {
  expect(() => readSettings({ DATABASE_URL: "mysql://me:hunter2@db/orbit" })).toThrow(
    /^DATABASE_URL: expected an address that starts with postgres:\/\/ or postgresql:\/\/$/,
  );
});
