import { serviceRoutes } from "@orbit/contract/api/service";
import { codeChannels } from "#features/accounts/channels";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { describeApi } from "./open-api.ts";

let description: unknown;

export const service: Feature = {
  handlers: [
    handle(serviceRoutes.config, async ({ keys, settings, demo }) => ({
      contactSalt: keys.contactSalt,
      channels: codeChannels(settings),
      admission: {
        inviteOnly: settings.ORBIT_INVITE_ONLY,
        emailDomains: settings.ORBIT_EMAIL_DOMAINS,
      },
      operator: {
        name: settings.ORBIT_OPERATOR_NAME,
        contact: settings.ORBIT_OPERATOR_CONTACT ?? null,
      },
      publicUrl: settings.ORBIT_PUBLIC_URL ?? null,
      demo: demo ?? null,
    })),
    handle(serviceRoutes.openApi, async ({ features }) => {
      description ??= describeApi(
        features.flatMap((feature) => feature.handlers.map((handler) => handler.route)),
      );
      return description;
    }),
  ],
};
