import { notificationRoutes } from "@orbit/contract/api/notifications";
import { HOUR } from "@orbit/contract/time";
import { useQuery } from "@tanstack/react-query";
import { useRoute } from "@/data/use-route";
import { useSession } from "@/data/use-session";
import { notifier } from "@/device/notifier";
import { usePermission } from "./use-permission";

/** Keeps this device's push address on the server, and says whether the closed app is reached. */
export function usePush(): boolean {
  const { api, account } = useSession();
  const permission = usePermission();
  const services = useRoute(notificationRoutes.pushServices).data;
  const offered = Boolean(services?.expo || services?.webKey);
  const saved = useQuery({
    queryKey: ["push address", account?.token, permission, services],
    enabled: offered && permission !== undefined,
    // The system may replace an address at any time.
    staleTime: HOUR,
    async queryFn(): Promise<boolean> {
      const body = permission === "granted" && services && (await notifier.subscribe(services));
      if (body) await api(notificationRoutes.savePushAddress, { body });
      else await api(notificationRoutes.removePushAddress);
      return Boolean(body);
    },
  });
  // Until the server answers, the address from the last start stands.
  return saved.data ?? (offered && permission === "granted" && !saved.isError);
}
