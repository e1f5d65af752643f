import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button, IconButton } from "@/components/ui/button";
import { Box, Row } from "@/components/ui/layout";
import { textControl } from "@/components/ui/text-control";
import { directionProps } from "@/components/ui/text-direction";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";

/** What the row needs in Russian with an icon before each word. */
const BOTH_ICONS_WIDTH = 350;

interface ModeBarProps {
  previewing: boolean;
  onPreview: () => void;
  onVersions: () => void;
  onFullScreen: () => void;
}

export function ModeBar({ previewing, onPreview, onVersions, onFullScreen }: ModeBarProps): ReactElement {
  const { t } = useTranslation();
  const wide = useWindowDimensions().width >= BOTH_ICONS_WIDTH;
  return (
    <Row paddingHorizontal={6} flexWrap="wrap" borderBottomWidth={1} borderColor="$topBarRule">
      <Button
        pill
        look="quiet"
        icon={previewing ? "create-outline" : "eye-outline"}
        label={t(previewing ? "editor.write" : "editor.preview")}
        onPress={onPreview}
        paddingHorizontal={9}
        gap={6}
      />
      <Button
        pill
        look="quiet"
        icon={wide ? "document-text-outline" : undefined}
        label={t("drafts.title")}
        onPress={() => router.push("/drafts")}
        paddingHorizontal={9}
        gap={6}
      />
      <Box flex={1} />
      <IconButton icon="time-outline" label={t("editor.versions")} onPress={onVersions} />
      <IconButton icon="expand-outline" label={t("editor.fullScreen")} onPress={onFullScreen} />
    </Row>
  );
}

interface FoldedBarProps {
  open: OpenDraft;
  fullScreen: boolean;
  onUnfold: () => void;
}

/** Stands for the title and the tags while the body has the screen to itself. */
export function FoldedBar({ open, fullScreen, onUnfold }: FoldedBarProps): ReactElement {
  const { t } = useTranslation();
  const title = useDraftValue(open, ({ draft }) => draft.title.trim());
  return (
    <Row
      gap={8}
      paddingLeft="$gutter"
      paddingRight={6}
      borderBottomWidth={1}
      borderColor="$topBarRule"
      {...textControl.keepsFocus}
    >
      <AppText kind="label" color="$hint" flex={1} numberOfLines={1} {...directionProps(title)}>
        {title || t("drafts.untitled")}
      </AppText>
      <IconButton
        icon={fullScreen ? "contract-outline" : "chevron-down"}
        label={t(fullScreen ? "editor.exitFullScreen" : "editor.hideKeyboard")}
        onPress={onUnfold}
      />
    </Row>
  );
}
