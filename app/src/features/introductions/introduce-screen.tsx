import type { OrbitEntry } from "@orbit/contract/api/orbit";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useRoute } from "@/data/use-route";
import { NameSearch } from "@/features/orbit/name-search";
import { useOrbit } from "@/features/orbit/use-orbit";
import { t } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { Loaded } from "@/ui/error-state";
import { Divider, ListRow } from "@/ui/list";
import { goBack } from "@/ui/navigation";
import { PagedList } from "@/ui/paged-list";
import { Avatar } from "@/ui/photo";
import { Screen } from "@/ui/screen";
import { SkeletonRows } from "@/ui/skeleton";
import { layout } from "@/ui/tokens";
import { IntroduceSheet } from "./introduce-sheet";

const skeleton = (
  <View style={{ paddingHorizontal: layout.gutter }}>
    <SkeletonRows />
  </View>
);

/** Chooses which other connection to introduce this one to. */
export function IntroduceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useRoute(profileRoutes.person, { params: { id } });
  const [name, setName] = useState("");
  const [chosen, setChosen] = useState<OrbitEntry>();
  const connections = useOrbit(["connected"], name);
  // A mutual connection is connected to both already.
  const known = new Set([id, ...(person.data?.mutuals.map((face) => face.personId) ?? [])]);
  const others = connections.items?.filter((entry) => !known.has(entry.personId));
  const profile = `/people/${id}` as const;
  return (
    <Screen
      title={
        person.data
          ? t("introductions.make.title", { name: person.data.firstName })
          : t("introductions.make.untitled")
      }
      back={profile}
      scroll={false}
    >
      <NameSearch
        placeholder={t("introductions.make.search")}
        value={name}
        onChangeText={setName}
      />
      <Loaded query={person} skeleton={skeleton}>
        {(one) => (
          <>
            <PagedList
              pages={{ ...connections, items: others }}
              ItemSeparatorComponent={Divider}
              renderItem={(entry) => (
                <ListRow
                  title={entry.firstName}
                  subtitle={entry.city ?? undefined}
                  leading={<Avatar url={entry.avatarUrl} />}
                  onPress={() => setChosen(entry)}
                />
              )}
              empty={
                <EmptyState
                  icon="handshake"
                  title={t("introductions.make.nobody")}
                  message={t("introductions.make.nobodyMessage")}
                />
              }
            />
            {chosen && (
              <IntroduceSheet
                one={one}
                other={chosen}
                onClose={() => setChosen(undefined)}
                onSent={() => goBack(profile)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
