import { useQuery } from "@tanstack/react-query";
import { queryClient } from "@/data/session";
import { notifier } from "@/device/notifier";
import type { Permission } from "@/device/notifier-types";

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
