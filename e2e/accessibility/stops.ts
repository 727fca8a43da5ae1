import { REMARK } from "../screens/mishaps.ts";
import { vcards } from "../support/address-book.ts";
import type { Step } from "./steps.ts";

const CONTACTS = { "Grandma Rosa": "+13015550177", Kofi: "kofi@example.org" };
const ADDRESS_BOOK = vcards(CONTACTS);
const MAYAS_NUMBER = "+15105550100";
const DEMO_CODE = { on: "Code", type: "000000" };

/** What these steps put on the screen themselves. */
export const TYPED = [REMARK, ...Object.entries(CONTACTS).flat()];

/**
 * What a screen can open, by the name of the screen. Each list is a run of steps, whose controls are named
 * by the words that they start with, and everything that comes up on the way is checked. A screen's runs
 * share a page, so one that leaves the screen changed comes last.
 */
export const OPENS: Record<string, Step[][]> = {
  orbit: [["Filter"], ["Find by name"]],
  person: [
    ["More options for", "Report", "Send report"],
    ["More options for", "Block"],
    ["Other ways to answer"],
  ],
  friend: [["More options for", "Disconnect"]],
  stranger: [
    ["Add a note"],
    ["Ask for an introduction"],
    ["Add a note", { on: "Note", type: REMARK }, "Close"],
  ],
  sent: [["Cancel your request to"]],
  chat: [["Options for"], ["More options for"], ["Show the photo", "Photo from"]],
  "chat-unanswered": [
    ["Options for", "Unsend"],
    ["Options for", "Reply"],
  ],
  introduce: [["Carmen"]],
  invitations: [["New invitation", "Create link"]],
  edit: [["Edit photo"], ["About me"], [{ on: "About me", type: REMARK }, "Back"]],
  settings: [["Sign out"]],
  "settings-contacts": [
    ["Remove shared contacts"],
    [{ on: "Share contacts", file: ADDRESS_BOOK }],
    [{ on: "Share", file: REMARK }],
  ],
  "settings-email": [
    ["Lost that number"],
    [{ on: "Current number", type: MAYAS_NUMBER }, "Send code", DEMO_CODE],
  ],
  "settings-password": [[{ on: "Current password", type: "demo" }, "Continue"]],
  "settings-hidden": [
    ["Unhide"],
    ["Hide from someone"],
    [
      "Hide from someone",
      { on: "Choose from contacts", file: ADDRESS_BOOK },
      { on: "Their number or email", type: MAYAS_NUMBER },
      "Close",
    ],
  ],
  "settings-past": [["More options for"]],
  warned: [[]],
  report: [["Dismiss"], ["Warn"], ["Remove a photo"], ["Suspend target"]],
  queue: [
    ["Suspended", "Unsuspend"],
    ["Appeals", "Refuse appeal"],
  ],
  suspended: [["Appeal"]],
  "sign-in-phone": [
    [
      { on: "Phone number", type: MAYAS_NUMBER },
      "Send code",
      "Continue",
      DEMO_CODE,
      "Continue",
      "This isn't my account",
    ],
  ],
  "sign-in-email": [
    ["Forgot your password", "Back"],
    ["Sign in", "Create an account", { on: "Email", type: "ida@example.org" }, "Send code"],
  ],
  "onboarding-steps": [["Continue", "Continue", "Continue", "Skip for now", "Finish"]],
};
