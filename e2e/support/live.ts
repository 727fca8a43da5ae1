import type { Page } from "@playwright/test";

/** Loads the page afresh, and resolves once its socket has caught up: only later events are announced. */
export async function goLive(page: Page): Promise<void> {
  const url = page.url();
  // A reload could catch the socket of the page that it replaces.
  await page.goto("about:blank");
  const ready = new Promise<void>((resolve) =>
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => payload.includes('"ready"') && resolve()),
    ),
  );
  await page.goto(url);
  await ready;
}
