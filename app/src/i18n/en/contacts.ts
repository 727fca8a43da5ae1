export const contacts = {
  title: "Contacts",
  intro: "Share your contacts to see which of them are here, now or when they join.",
  step: { title: "Find the people you know", skip: "Skip for now" },
  hashed: {
    title: "Names never leave this device",
    message: "Numbers and emails are hashed, turned into fingerprints, before they are uploaded.",
  },
  silent: {
    title: "Nobody is messaged",
    message: "You can leave people out, and remove it all whenever you like.",
  },
  file: {
    title: "Choose an export of your contacts",
    message: "A vCard (.vcf) or CSV file from iPhone, Android, Google or Outlook.",
  },
  share: "Share contacts",
  resync: "Re-sync contacts",
  reading: "Reading your contacts…",
  sending: "Uploading hashes…",
  search: "Search contacts",
  noneFound: "No contact matches that.",
  showMore: "Show more ({{count, number}} left)",
  review: {
    title: "Choose who to share",
    message: "Untick anyone you want to leave out. Only hashes are uploaded.",
    share_one: "Share {{count, number}} contact",
    share_other: "Share {{count, number}} contacts",
  },
  shared_one: "{{count, number}} contact shared",
  shared_other: "{{count, number}} contacts shared",
  nothingLost: "What you shared before is still there.",
  sharedTitle: "Shared",
  count_one: "{{count, number}} number or email",
  count_other: "{{count, number}} numbers and emails",
  sources: { phone: "From your phone, on {{date}}", file: "From a file, on {{date}}" },
  limited: "Orbit can see only the contacts that you picked.",
  addMore: "Add more contacts",
  openSettings: "Open system settings",
  problems: {
    denied: {
      title: "Orbit can't see your contacts",
      message:
        "Allow Contacts in your phone's settings, then try again. Orbit works without them too.",
    },
    empty: {
      title: "No numbers or emails found",
      message: "None of these contacts has a complete number or an email, so nothing was changed.",
    },
    tooLarge: {
      title: "That file is too large",
      message:
        "Files can be up to {{megabytes, number}} MB. Export as CSV, which leaves out photos.",
    },
    unknownFormat: {
      title: "That isn't a contacts file",
      message: "Choose a vCard (.vcf), or a CSV whose header names a phone or email column.",
    },
  },
  remove: {
    label: "Remove shared contacts",
    title: "Remove shared contacts?",
    message:
      "Every hash that you uploaded is deleted, and people you see only as contacts leave your orbit. Connections stay, and so does hiding.",
    confirm: "Remove",
    done: "Shared contacts removed",
  },
} as const;
