import { privacyRoutes } from "@orbit/contract/api/privacy";
import { type ReactNode, useState } from "react";
import { NetworkError } from "@/data/api";
import { describeError } from "@/data/describe-error";
import { useOfflineReason } from "@/data/use-online";
import { useAccount } from "@/data/use-session";
import { saveFile } from "@/device/save-file";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Button, type ButtonProps } from "@/ui/button";
import { FieldError } from "@/ui/field-error";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

async function* piecesOf(
  { body }: Response,
  onProgress: (bytes: number) => void,
): AsyncIterable<Uint8Array<ArrayBuffer>> {
  if (!body) throw new NetworkError("No body");
  const reader = body.getReader();
  for (let received = 0; ; ) {
    const { done, value } = await reader.read().catch((cause: unknown) => {
      throw new NetworkError("The download broke off", { cause });
    });
    if (done) return;
    received += value.length;
    onProgress(received);
    yield value;
  }
}

/** The zip is made as it is sent, so progress is what has arrived and not a share of a total. */
export function ExportButton({ variant = "secondary" }: Pick<ButtonProps, "variant">): ReactNode {
  const { api } = useAccount();
  const [megabytes, setMegabytes] = useState<number>();
  const [error, setError] = useState<string>();

  async function download(): Promise<void> {
    setError(undefined);
    setMegabytes(0);
    try {
      const pieces = piecesOf(await api(privacyRoutes.export), (bytes) =>
        setMegabytes(Math.round(bytes / 1e5) / 10),
      );
      await saveFile({ name: "orbit-data.zip", mediaType: privacyRoutes.export.download, pieces });
      toast.done(t("privacy.export.done"));
    } catch (failure) {
      setError(describeError(failure));
    }
    setMegabytes(undefined);
  }

  return (
    <Column gap="sm">
      <Button
        variant={variant}
        icon="download"
        label={t("privacy.export.label")}
        busy={megabytes !== undefined}
        disabledReason={useOfflineReason()}
        onPress={download}
      />
      {megabytes !== undefined && (
        <Text variant="label" color="textMuted" centered>
          {t("privacy.export.progress", { megabytes })}
        </Text>
      )}
      <FieldError error={error} />
    </Column>
  );
}
