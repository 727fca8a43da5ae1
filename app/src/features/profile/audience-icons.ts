import type { Audience } from "@orbit/contract/api/profiles";
import type { IconName } from "@/ui/icon";

export const audienceIcons: Record<Audience, IconName> = {
  everyone: "eye",
  connections: "usersRound",
  onlyMe: "lock",
};
