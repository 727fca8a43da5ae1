import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { describeError } from "@/data/describe-error";
import { useOnline } from "@/data/use-online";
import { useConfig } from "@/data/use-route";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Loading, Skeleton } from "@/ui/skeleton";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { signIn } from "./sign-in";

function DemoButton(credentials: { phone: string; code: string }): ReactNode {
  const enter = useMutation({
    mutationFn: () => signIn(credentials),
    onError: (error) => toast.error(describeError(error)),
  });
  return (
    <Button
      label={t(enter.isError ? "common.retry" : "accounts.welcome.demo")}
      busy={enter.isPending}
      onPress={() => enter.mutate()}
    />
  );
}

/** The sign-in buttons that this server supports, with the likeliest first. */
export function WaysIn(): ReactNode {
  const { data: config, error, isFetching, refetch } = useConfig();
  const online = useOnline();
  useEffect(() => {
    if (error) toast.error(describeError(error));
  }, [error]);

  if (!config && (error || !online)) {
    return (
      <Column gap="md">
        <Text variant="label" color="textMuted" centered>
          {t("common.noReply")}
        </Text>
        <Button label={t("common.retry")} busy={isFetching} onPress={refetch} />
      </Column>
    );
  }
  if (!config) {
    return (
      <Loading>
        <Column gap="sm">
          <Skeleton height={52} />
          <Skeleton height={52} />
        </Column>
      </Loading>
    );
  }
  const { channels, admission, demo } = config;
  const emailFirst = admission.emailDomains.length > 0;
  const ways = (emailFirst ? (["email", "phone"] as const) : (["phone", "email"] as const))
    // A password needs no sender, so email is offered even where no mail can be sent.
    .filter((way) => way === "email" || channels.phone !== "off");
  return (
    <Column gap="sm">
      {demo?.phone ? <DemoButton phone={demo.phone} code={demo.code} /> : null}
      {ways.map((way, index) => (
        <Button
          key={way}
          variant={index === 0 && !demo?.phone ? "primary" : "secondary"}
          label={t(`accounts.welcome.${way}`)}
          onPress={() => router.push(`/sign-in/${way}`)}
        />
      ))}
    </Column>
  );
}
