import { useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";
import { queryClient } from "@/data/session";
import { notifier } from "@/device/notifier";
import type { Permission } from "@/device/notifier-types";
import { deviceStorage } from "@/device/storage";

const queryKey = ["notification permission"];

/** Read again whenever the app comes to the front, perhaps from the system's settings. */
export function usePermission(): Permission | undefined {
  return useQuery({
    queryKey,
    queryFn: notifier.permission,
    networkMode: "always",
    refetchOnWindowFocus: "always",
  }).data;
}

export async function askPermission(): Promise<void> {
  queryClient.setQueryData(queryKey, await notifier.ask());
}

const ASKED_KEY = "askedToNotify";

/** A phone asks once by itself. A browser may ask only after a tap, so there the settings screen does. */
export async function askOnFirstArrival(): Promise<void> {
  if (Platform.OS === "web" || (await deviceStorage.get(ASKED_KEY))) return;
  await deviceStorage.set(ASKED_KEY, "yes");
  await askPermission();
}
