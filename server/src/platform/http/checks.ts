import { ApiError } from "@orbit/contract/errors";
import { type Access, id, type Route } from "@orbit/contract/route";
import type { Caller } from "../context.ts";
import type { Log } from "../log.ts";

/** The codes with which SQLite, the file system and PostgreSQL say that the disk is full. */
const DISK_FULL = new Set(["SQLITE_FULL", "ENOSPC", "EDQUOT", "53100"]);

export function checkAccess(caller: Caller, access: Access): void {
  if (access === "signedIn") return;
  if (caller.suspended) throw new ApiError("suspended");
  if (access === "member" && !caller.profileComplete) throw new ApiError("profileIncomplete");
  if (access === "moderator" && caller.role !== "moderator") throw new ApiError("forbidden");
}

export function checkParams(params: Record<string, string>): Record<string, string> {
  for (const field in params) {
    if (!id.safeParse(params[field]).success) throw new ApiError("invalid", { field });
  }
  return params;
}

/** What the caller is told of an error. One that no rule meant is logged, and never described. */
export function refusalFor(log: Log, route: Route, err: unknown): ApiError {
  if (err instanceof ApiError) return err;
  log.error({ err, method: route.method, route: route.path }, "request failed");
  return new ApiError(
    DISK_FULL.has((err as NodeJS.ErrnoException).code ?? "") ? "storageFull" : "internal",
  );
}
