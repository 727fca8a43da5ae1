import type { Page, Request } from "@playwright/test";
import { addNotch } from "../support/notch.ts";

/** Every call but those that the app needs to know who is signed in. */
const SCREEN_CALLS = /\/v1\/(?!me$|config$)/;
/** An error shows only after the app's own retries. */
const RETRIES_MS = 5000;
const QUIET_MS = 600;
const LARGEST_TEXT = 40;

interface State {
  beforeLoad?(page: Page): Promise<unknown>;
  afterLoad?(page: Page): Promise<unknown>;
}

const unanswered = new WeakSet<Request>();

function neverAnswer(page: Page): Promise<unknown> {
  return page.route(SCREEN_CALLS, (route) => void unanswered.add(route.request()));
}

function goOffline(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

/** No browser setting reaches the app's text, so this rewrites its sizes as a phone's 200% would. */
function doubleText(page: Page): Promise<unknown> {
  return page.route("**/*.js", async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll("fontScale:1", "fontScale:2")
      .replaceAll(/fontSize:(\d+),lineHeight:(\d+)/g, (_, size, line) => {
        const scale = Math.min(2, LARGEST_TEXT / size);
        return `fontSize:${size * scale},lineHeight:${line * scale}`;
      });
    await route.fulfill({ response, body });
  });
}

/** On a phone, the tab bar and the counts stop growing at 130%. */
const CAPPED_TEXT =
  ":is(nav, [aria-hidden=true]) [dir] { font-size: 15.6px !important; line-height: 1.3 !important }";

/** How to bring a page into each state. Some differ in what the server holds, or what is pressed. */
export const STATES: Record<string, State> = {
  loaded: {},
  loading: { beforeLoad: neverAnswer },
  empty: {},
  error: {
    beforeLoad: (page) => page.route(SCREEN_CALLS, (route) => route.fulfill({ status: 500 })),
    afterLoad: (page) => page.waitForTimeout(RETRIES_MS),
  },
  offline: { afterLoad: goOffline },
  "offline-unsaved": { beforeLoad: neverAnswer, afterLoad: goOffline },
  "large-text": {
    beforeLoad: doubleText,
    afterLoad: (page) => page.addStyleTag({ content: CAPPED_TEXT }),
  },
  notch: { beforeLoad: addNotch },
  extreme: {},
  opened: { beforeLoad: addNotch },
};

/** Gives a function that waits until the page has every answer that it is going to get. */
export function watchCalls(page: Page): () => Promise<void> {
  const waiting = new Set<Request>();
  let asked = false;
  page.on("request", (request) => {
    waiting.add(request);
    asked = true;
  });
  page.on("requestfinished", (request) => waiting.delete(request));
  page.on("requestfailed", (request) => waiting.delete(request));
  return async () => {
    do {
      asked = false;
      await page.waitForTimeout(QUIET_MS);
      // Chromium may never call a page idle that has nothing to draw.
      await page.evaluate(
        () => new Promise((idle) => requestIdleCallback(idle, { timeout: 2000 })),
      );
    } while (asked || [...waiting].some((request) => !unanswered.has(request)));
  };
}
