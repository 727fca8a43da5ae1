// Writes the stored backup that first-format.test.ts opens. Once that format is released, never run it again.
import { rmSync } from "node:fs";
import { join as joinPath } from "node:path";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { say } from "../support/chat.ts";
import { connect, join, request } from "../support/members.ts";
import { Server } from "../support/server.ts";

const fixture = joinPath(import.meta.dirname, "../fixtures/first-format");

await using server = await Server.start();
const ana = await join(server, "Ana", { phone: "+12125550101", bio: "Café crawls ☕" });
const ben = await join(server, "Ben", { phone: "+12125550102" });
const cleo = await join(server, "Cleo", { phone: "+12125550103" });
const id = await connect(ana, ben);
await say(ana, id, "Hello, Ben");
await say(ben, id, "Hi! 👋");
await connect(ben, cleo);
await request(cleo, ana);
await ben.call(safetyRoutes.report, { body: { targetId: cleo.id, reason: "spam" } });
await ben.call(safetyRoutes.block, { params: { personId: cleo.id } });

rmSync(fixture, { recursive: true, force: true });
console.log(await server.orbit("backup", fixture));
