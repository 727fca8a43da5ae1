import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { isTransient } from "@/data/api";
import { describeError } from "@/data/describe-error";
import { useOnline } from "@/data/use-online";
import { t } from "@/i18n";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Loading, SkeletonRows } from "./skeleton";

/** Why there is nothing to show: no network, or else this error. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  if (!useOnline()) {
    return (
      <EmptyState
        icon="wifiOff"
        title={t("common.notSaved.title")}
        message={t("common.notSaved.message")}
      />
    );
  }
  return (
    <EmptyState icon="cloudOff" title={t("common.loadFailed")} message={describeError(error)}>
      <Button label={t("common.retry")} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A reply's loading, error and offline states. A cached reply outlasts a failure, but not a refusal. */
export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  const online = useOnline();
  if (data !== undefined && (!error || isTransient(error))) return children(data);
  if (error || !online) return <ErrorState error={error} onRetry={refetch} />;
  return <Loading>{skeleton ?? <SkeletonRows avatar={false} />}</Loading>;
}
