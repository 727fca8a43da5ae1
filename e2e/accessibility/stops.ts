/**
 * What a screen can open, by the name of the screen. Each list is a run of controls to press, named by
 * the words that they start with, and everything that comes up on the way is checked.
 */
export const OPENS: Record<string, string[][]> = {
  orbit: [["Filter"], ["Find by name"]],
  person: [
    ["More options for", "Report", "Send report"],
    ["More options for", "Block"],
    ["Other ways to answer"],
  ],
  stranger: [["Add a note"], ["Ask for an introduction"]],
  sent: [["Cancel your request to"]],
  chat: [["Options for"], ["More options for"], ["Show the photo", "Photo from"]],
  introduce: [["Carmen"]],
  invitations: [["New invitation", "Create link"]],
  edit: [["Edit photo"], ["About me"]],
  settings: [["Sign out"]],
  "settings-contacts": [["Remove shared contacts"]],
  "settings-hidden": [["Hide from someone"]],
  report: [["Dismiss"], ["Warn"], ["Remove a photo"], ["Suspend target"]],
  queue: [["Suspended", "Unsuspend"]],
  suspended: [["Appeal"]],
  "sign-in-email": [["Sign in", "Create an account"]],
  "onboarding-steps": [["Continue", "Continue", "Continue", "Skip for now", "Finish"]],
};
