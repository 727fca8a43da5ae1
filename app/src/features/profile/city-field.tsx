import { type ReactNode, useState } from "react";
import { useFormContext } from "react-hook-form";
import { Linking } from "react-native";
import { readCity } from "@/device/location";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Column } from "@/ui/stack";
import { DetailField } from "./detail-field";
import type { DetailsValues } from "./details-form";

export function CityField(): ReactNode {
  const { setValue } = useFormContext<DetailsValues>();
  const [state, setState] = useState<"idle" | "reading" | "denied" | "notFound">("idle");

  async function locate(read: NonNullable<typeof readCity>): Promise<void> {
    setState("reading");
    const reading = await read();
    if ("city" in reading)
      setValue("city", reading.city, { shouldDirty: true, shouldValidate: true });
    setState("failure" in reading ? reading.failure : "idle");
  }

  return (
    <Column gap="lg">
      <DetailField name="city" icon="mapPin" autoCapitalize="words" />
      {readCity && (
        <Button
          variant="soft"
          icon="mapPin"
          label={t("profiles.location.use")}
          busy={state === "reading"}
          onPress={locate.bind(null, readCity)}
        />
      )}
      {state === "notFound" && <Notice message={t("profiles.location.notFound")} />}
      {state === "denied" && (
        <Notice message={t("profiles.location.denied")}>
          <Button
            small
            variant="secondary"
            label={t("profiles.location.openSettings")}
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
    </Column>
  );
}
