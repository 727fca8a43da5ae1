import type { Migration } from "kysely/migration";
import { createAccountTables } from "./accounts.ts";
import { createChatTables } from "./chat.ts";
import { createConnectionTables } from "./connections.ts";
import { createContactTables } from "./contacts.ts";
import { createNotificationTables } from "./notifications.ts";
import { createPhotoTables } from "./photos.ts";
import { createPlatformTables } from "./platform.ts";
import { createProfileTables } from "./profiles.ts";
import { createSafetyTables } from "./safety.ts";

export const first: Migration = {
  async up(db): Promise<void> {
    await createPlatformTables(db);
    await createAccountTables(db);
    await createProfileTables(db);
    await createPhotoTables(db);
    await createContactTables(db);
    await createConnectionTables(db);
    await createChatTables(db);
    await createSafetyTables(db);
    await createNotificationTables(db);
  },
};
