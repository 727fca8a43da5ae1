import { focusManager, onlineManager } from "@tanstack/react-query";
import { defaultServerUrl } from "@/device/default-server";
import { forgetPhotos } from "@/device/photo-cache";
import { watchForeground, watchNetwork } from "@/device/presence";
import { secrets, watchSecrets } from "@/device/secrets";
import { deviceStorage } from "@/device/storage";
import { createServerAuth } from "./auth-provider";
import { createQueryClient } from "./query-cache";
import { createSessionStore } from "./session-store";

onlineManager.setEventListener(watchNetwork);
focusManager.setEventListener(watchForeground);

export const queryClient = createQueryClient();

export const session = createSessionStore(
  { storage: deviceStorage, secrets, defaultServerUrl, forgetPhotos },
  queryClient,
);

watchSecrets(() => void session.restore());

export const auth = createServerAuth(session);
