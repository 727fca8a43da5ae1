import type { OrbitEntry, OrbitKind } from "@orbit/contract/api/orbit";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { t } from "@/i18n";
import { Chip } from "@/ui/chip";
import { IconButton } from "@/ui/icon-button";
import { PagedList } from "@/ui/paged-list";
import { RefreshButton } from "@/ui/refresh-button";
import { Screen } from "@/ui/screen";
import { Row } from "@/ui/stack";
import { layout, space } from "@/ui/tokens";
import { badgeIcons } from "./badge";
import { CARD_MARGIN, Card, CardSkeletons } from "./card";
import { EmptyOrbit, NoMatch } from "./empty-orbit";
import { FilterSheet } from "./filter-sheet";
import { NameSearch } from "./name-search";
import { useOrbit } from "./use-orbit";

/** Past two columns, no card is narrower than this. */
const CARD_WIDTH = 220;
/** In less room than this, two cards would cut every name short. */
const TWO_CARDS = 280;

/** Room is counted in points of text, so that large text gets wider cards. */
function useColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, layout.wide) / fontScale;
  return room < TWO_CARDS ? 1 : Math.max(2, Math.floor(room / CARD_WIDTH));
}

function renderCard(entry: OrbitEntry): ReactElement {
  return <Card entry={entry} />;
}

export function OrbitScreen(): ReactNode {
  const [kinds, setKinds] = useState<OrbitKind[]>([]);
  const [filtering, setFiltering] = useState(false);
  const [name, setName] = useState<string>();
  const orbit = useOrbit(kinds, name ?? "");
  const columns = useColumns();
  const searching = name !== undefined;
  const filtered = kinds.length > 0;

  function showEveryone(): void {
    setKinds([]);
    setName(undefined);
  }

  const actions = (
    <>
      <IconButton
        icon={searching ? "x" : "search"}
        label={t(searching ? "orbit.search.close" : "orbit.search.open")}
        onPress={() => setName(searching ? undefined : "")}
      />
      <IconButton
        icon="slidersHorizontal"
        variant={filtered ? "soft" : "plain"}
        label={t(filtered ? "orbit.filter.openActive" : "orbit.filter.open", {
          count: kinds.length,
        })}
        onPress={() => setFiltering(true)}
      />
      <RefreshButton refresh={orbit.refetch} />
    </>
  );
  return (
    <Screen title={t("common.tabs.orbit")} actions={actions} scroll={false} wide>
      {searching && (
        <NameSearch
          autoFocus
          placeholder={t("orbit.search.placeholder")}
          value={name}
          onChangeText={setName}
        />
      )}
      {filtered && (
        <Row wrap style={styles.chips}>
          {kinds.map((kind) => (
            <Chip
              key={kind}
              icon={badgeIcons[kind]}
              label={t(`orbit.filter.kinds.${kind}`)}
              onRemove={() => setKinds(kinds.filter((other) => other !== kind))}
            />
          ))}
        </Row>
      )}
      <PagedList
        // A narrower list starts again from its top.
        key={`${kinds}/${Boolean(name)}`}
        pages={orbit}
        numColumns={columns}
        gutter={layout.gutter - CARD_MARGIN}
        keyboardDismissMode="on-drag"
        renderItem={renderCard}
        skeleton={<CardSkeletons columns={columns} />}
        empty={
          filtered || name?.trim() ? (
            <NoMatch name={filtered ? undefined : name?.trim()} onClear={showEveryone} />
          ) : (
            <EmptyOrbit />
          )
        }
      />
      {filtering && (
        <FilterSheet open onClose={() => setFiltering(false)} kinds={kinds} onChange={setKinds} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, paddingHorizontal: layout.gutter, paddingBottom: space.xs },
});
