export const safety = {
  someone: "this person",
  menu: "More options for {{name}}",
  block: {
    action: "Block",
    title: "Block {{name}}?",
    message:
      "You'll disappear from each other's orbit and inbox, and any connection ends. They won't be told. You can unblock in Settings.",
    done: "Blocked {{name}}",
  },
  unblock: {
    action: "Unblock",
    named: "Unblock {{name}}",
    done: "Unblocked {{name}}",
  },
  report: {
    action: "Report",
    title: "Report {{name}}",
    intro:
      "Moderators will see their profile and your last {{count, number}} messages with them. They are never told who reported.",
    reason: "What's wrong?",
    note: "Anything to add? (optional)",
    alsoBlock: "Also block {{name}}",
    send: "Send report",
    done: "Report sent. We'll tell you the outcome.",
  },
  reasons: {
    spam: "Spam",
    harassment: "Harassment",
    fake: "Fake profile",
    underage: "Under 18",
    other: "Something else",
  },
  blocked: {
    title: "Blocked",
    intro:
      "You and these people can't see or message each other. Unblocking doesn't reconnect you.",
    nameless: "Name not kept",
    since: "Blocked on {{date}}",
    emptyTitle: "Nobody is blocked",
    emptyMessage: "You can block anyone from the menu on their profile or in your chat.",
  },
  past: {
    title: "Past connections",
    intro:
      "People whose chat or request is no longer in your inbox. You can still report or block them for a year.",
    blocked: "Blocked by you",
    emptyTitle: "No past connections",
    emptyMessage: "If a chat or request ever goes, you can still report or block the person here.",
  },
  notices: {
    title: "From the moderators",
    emptyTitle: "No notices",
    emptyMessage: "When you report someone, the outcome appears here.",
    acknowledge: "Got it",
    about: "{{reason}} · {{date}}",
    warned: {
      title: "A warning",
      message:
        "A moderator found that you broke the terms. Doing so again may suspend your account.",
    },
    photoRemoved: {
      title: "A photo was removed",
      message: "A moderator took it off your profile. You can add another in My profile.",
    },
    reinstated: { title: "Welcome back", message: "Your suspension has ended." },
    appealRefused: {
      title: "Your appeal was answered",
      message: "A moderator read your appeal and kept the suspension.",
    },
    reportActioned: {
      title: "We acted on your report",
      message: "Thank you for telling us. They were not told who reported.",
    },
    reportDismissed: {
      title: "Your report was reviewed",
      message: "A moderator took no action this time. You can still block them, or report again.",
    },
  },
  suspended: {
    title: "Your account is suspended",
    until: "Nobody can see or message you until {{when}}.",
    noEnd: "Nobody can see or message you, and no end date is set.",
    inherited:
      "This number or email belonged to a suspended account. If that wasn't you, please say so in an appeal.",
    reason: "Reason: {{reason}}",
    noMessage: "The moderator left no message.",
    appeal: "Appeal",
    appealTitle: "Appeal this suspension",
    appealLabel: "What should the moderators know?",
    appealHint: "You can appeal once.",
    sendAppeal: "Send appeal",
    waiting: "Your appeal is waiting for an answer",
    refused: "Your appeal was not granted",
  },
  legal: {
    terms: "Terms",
    privacy: "Privacy notice",
    operator: "Who runs this server",
    noContact: "No contact address is published. Ask whoever gave you this server's address.",
  },
} as const;
