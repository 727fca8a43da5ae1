import { within } from "./key-value";
import { deviceStorage } from "./storage";

/** A browser has no keychain: the site's own storage is the safest place it offers. */
export const secrets = within(deviceStorage, "secrets/");
