import { safetyRoutes } from "@orbit/contract/api/safety";
import type { ReactNode } from "react";
import { useRoute } from "@/data/use-route";
import { t } from "@/i18n";
import { Loaded } from "@/ui/error-state";
import { Screen } from "@/ui/screen";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { OperatorContact } from "./operator-contact";

const routes = { terms: safetyRoutes.terms, privacy: safetyRoutes.privacyNotice };

function LegalScreen({ name }: { name: keyof typeof routes }): ReactNode {
  const text = useRoute(routes[name]);
  return (
    <Screen title={t(`safety.legal.${name}`)} back="/">
      <Loaded query={text}>
        {({ sections }) => (
          <Column gap="xl">
            {sections.map(({ heading, paragraphs }) => (
              <Column key={`${heading}${paragraphs[0]}`} gap="sm">
                {heading ? (
                  <Text variant="heading" heading={2}>
                    {heading}
                  </Text>
                ) : null}
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph} selectable>
                    {paragraph}
                  </Text>
                ))}
              </Column>
            ))}
            <OperatorContact />
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}

export function TermsScreen(): ReactNode {
  return <LegalScreen name="terms" />;
}

export function PrivacyNoticeScreen(): ReactNode {
  return <LegalScreen name="privacy" />;
}
