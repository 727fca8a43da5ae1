export const orbit = {
  badge: {
    connected: "Connected",
    requester: "Requested you",
    contact: "In your contacts",
    secondDegree_one: "Via {{count, number}} connection",
    secondDegree_other: "Via {{count, number}} connections",
  },
  age: "{{age, number}}",
  card: "{{name}}, {{age, number}}, {{badge}}",
  cardWithCity: "{{name}}, {{age, number}}, {{city}}, {{badge}}",
  search: {
    open: "Find by name",
    label: "First name",
    placeholder: "Find someone in your orbit",
    close: "Close search",
  },
  filter: {
    open: "Filter",
    openActive: "Filter, {{count, number}} chosen",
    title: "Show only",
    clear: "Show everyone",
    kinds: {
      connected: "Connected",
      requester: "Requested you",
      contact: "In your contacts",
      secondDegree: "Via connections",
    },
    hints: {
      connected: "People you can message",
      requester: "Waiting for your answer",
      contact: "You have their number or email",
      secondDegree: "People your connections know",
    },
  },
  empty: {
    title: "Your orbit is empty",
    message: "It starts with people you already know, and grows with each connection.",
    share: "Share contacts",
    invite: "Invite from contacts",
  },
  noMatch: {
    title: "Nobody matches",
    name: "No first name in your orbit has “{{name}}” in it.",
    filter: "Nobody in your orbit fits this filter right now.",
  },
} as const;
