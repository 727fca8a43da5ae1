export const tabs = [
  { route: "index", href: "/", name: "orbit", icon: "orbit" },
  { route: "inbox", href: "/inbox", name: "inbox", icon: "messageCircle" },
  { route: "me", href: "/me", name: "profile", icon: "circleUserRound" },
  { route: "moderation", href: "/moderation", name: "moderation", icon: "shield" },
] as const;
