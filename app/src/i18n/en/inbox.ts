export const inbox = {
  requests: "Requests",
  messages: "Messages",
  accept: "Accept {{name}}'s request",
  decline: "Decline {{name}}'s request",
  wantsToConnect: "Wants to connect",
  hide: "Remove from list",
  swipe: "Remove",
  hideHint: "The request stays open, and you can still answer it from their profile.",
  hidden: "Removed. You can still answer from {{name}}'s profile.",
  empty: {
    title: "No requests",
    message: "When someone asks to connect, or introduces you, it shows up here.",
  },
  sent: {
    title: "Sent requests",
    request: "You asked to connect",
    waiting: "Waiting for an answer",
    cancel: "Cancel your request to {{name}}",
    empty: "Nothing is waiting",
    emptyMessage: "Your requests and introductions stay here while they're open.",
  },
} as const;
