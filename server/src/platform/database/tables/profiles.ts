import type { Audience } from "@orbit/contract/api/profiles";

export interface ProfileTables {
  /** What a card shows has columns of its own. `photos`, `details` and `audiences` are JSON. */
  profiles: {
    userId: string;
    firstName: string;
    birthDate: string;
    avatar: string | null;
    city: string | null;
    cityAudience: Audience;
    photos: string;
    details: string;
    audiences: string;
    updatedAt: number;
  };
}
