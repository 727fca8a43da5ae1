import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { AwsClient } from "aws4fetch";
import { freePorts, startDaemon } from "./daemon.ts";
import { findProgram } from "./programs.ts";

export interface Seaweed extends AsyncDisposable {
  bucketUrl: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const listeners = ["s3", "master", "volume", "filer"].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

/** A throw-away S3 server on loopback, which checks signatures, with one bucket. */
export async function startSeaweed(): Promise<Seaweed> {
  const folder = mkdtempSync(join(tmpdir(), "orbit-seaweed-"));
  const keys = { accessKeyId: "orbit", secretAccessKey: randomUUID() };
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  const identities = [{ name: "orbit", credentials, actions: ["Admin"] }];
  writeFileSync(join(folder, "s3.json"), JSON.stringify({ identities }));

  const ports = await freePorts(listeners.length);
  const bucketUrl = `http://127.0.0.1:${ports[0]}/orbit`;
  const client = new AwsClient({ ...keys, service: "s3", retries: 0 });
  async function storesAnObject(): Promise<boolean> {
    await client.fetch(bucketUrl, { method: "PUT" });
    return (await client.fetch(`${bucketUrl}/ready`, { method: "PUT", body: "yes" })).ok;
  }
  const daemon = await startDaemon(
    [
      findProgram("weed"),
      "server",
      ...listeners.map((flag, index) => `-${flag}=${ports[index]}`),
      ...["-dir=.", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false"],
      ...["-master.volumeSizeLimitMB=256", "-volume.max=32", "-volume.minFreeSpace=100MiB"],
      ...["-s3", "-s3.config=s3.json", "-s3.port.iceberg=0"],
      ...["-s3.localSocket=s3.sock", "-filer.localSocket=filer.sock"],
    ],
    { cwd: folder },
    () => storesAnObject().catch(() => false),
  );
  return {
    bucketUrl,
    ...keys,
    async [Symbol.asyncDispose](): Promise<void> {
      await daemon.stop("SIGKILL");
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
