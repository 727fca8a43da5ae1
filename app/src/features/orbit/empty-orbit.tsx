import { router } from "expo-router";
import type { ReactNode } from "react";
import { useInvite } from "@/features/invitations/use-invite";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

export function EmptyOrbit(): ReactNode {
  const invite = useInvite();
  return (
    <EmptyState title={t("orbit.empty.title")} message={t("orbit.empty.message")}>
      <Button label={t("orbit.empty.share")} onPress={() => router.push("/settings/contacts")} />
      <Button variant="secondary" label={t("orbit.empty.invite")} onPress={invite} />
    </EmptyState>
  );
}

/** `name` is given when it alone narrows the grid. */
export function NoMatch({ name, onClear }: { name?: string; onClear(): void }): ReactNode {
  return (
    <EmptyState
      icon={name ? "search" : "listFilter"}
      title={t("orbit.noMatch.title")}
      message={name ? t("orbit.noMatch.name", { name }) : t("orbit.noMatch.filter")}
    >
      <Button variant="secondary" label={t("orbit.filter.clear")} onPress={onClear} />
    </EmptyState>
  );
}
