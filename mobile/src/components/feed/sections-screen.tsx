import { MID_HOURS, SECTION_VOTES, SECTIONS, type Section } from "@tenvotes/contract";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openSignIn } from "@/components/navigation/sign-in-route";
import { TabScreen } from "@/components/navigation/tab-screen";
import { Button, IconButton } from "@/components/ui/button";
import { Layer } from "@/components/ui/layer";
import { Box, Column } from "@/components/ui/layout";
import { Segments } from "@/components/ui/segments";
import { EmptyState } from "@/components/ui/states";
import { useSession } from "@/storage/session-store";
import type { IconName } from "@/theme/icon-names";

import { EarlierButton } from "./earlier-screen";
import { FeedList } from "./feed-list";

/** Ξ, ∧ and ∨, which the text font lacks. */
const SIGNS: Record<Section, IconName> = { mid: "reorder-three", top: "chevron-up", btm: "chevron-down" };

/** Loads when it is first shown, and from then on keeps its place. */
function SectionList({ section, hidden }: { section: Section; hidden: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [visited, setVisited] = useState(!hidden);
  if (!visited && !hidden) setVisited(true);
  if (!visited) return null;
  return (
    <Layer hidden={hidden}>
      <FeedList
        filter={{ section }}
        hidden={hidden}
        renderEnd={section === "mid" ? (last) => <EarlierButton lastId={last.id} /> : undefined}
        empty={
          <EmptyState
            icon={SIGNS[section]}
            title={t(`feed.${section}EmptyTitle`)}
            text={t(`feed.${section}Empty`, { hours: MID_HOURS, votes: SECTION_VOTES })}
          >
            {section === "mid" && <EarlierButton />}
          </EmptyState>
        }
      />
    </Layer>
  );
}

export function SectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((known) => known === params.section) ?? "mid";
  const signIn = !useSession() && (
    <Button pill look="quiet" label={t("account.signIn")} paddingHorizontal={6} onPress={() => openSignIn()} />
  );
  return (
    <TabScreen title={t("tabs.sections")} action={signIn}>
      <Column
        flexDirection="row"
        alignItems="center"
        gap={8}
        paddingHorizontal="$gutter"
        paddingTop={12}
        paddingBottom={2}
      >
        <Box flex={1}>
          <Segments
            role="tab"
            label={t("tabs.sections")}
            options={SECTIONS.map((value) => ({ value, label: t(`feed.${value}`), icon: SIGNS[value] }))}
            value={section}
            onChange={(chosen) => router.setParams({ section: chosen })}
          />
        </Box>
        <IconButton icon="search" label={t("search.title")} onPress={() => router.navigate("/search")} />
      </Column>
      <Box flex={1}>
        {SECTIONS.map((each) => (
          <SectionList key={each} section={each} hidden={each !== section} />
        ))}
      </Box>
    </TabScreen>
  );
}
