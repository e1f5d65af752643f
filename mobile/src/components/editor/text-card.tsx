import { countCodePoints } from "@tenvotes/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { Box, Row } from "@/components/ui/layout";
import { Words } from "@/components/ui/words";
import type { DraftText } from "@/drafts/draft";
import { spliceBetween } from "@/editing/splices";
import { dateAndClockText } from "@/utils/time";

const LEAD_CHARACTERS = 40;
const EXCERPT_CHARACTERS = 300;

/** Long texts often begin alike, so the excerpt starts a few words before they part. */
function excerptOf(body: string, other: string): string {
  const parting = body === other ? 0 : spliceBetween(body, other).start;
  const start = parting > LEAD_CHARACTERS ? body.lastIndexOf(" ", parting - LEAD_CHARACTERS) + 1 : 0;
  return (start > 0 ? "…" : "") + body.slice(start, start + EXCERPT_CHARACTERS).replace(/\s+/g, " ");
}

interface TextCardProps {
  caption: string;
  at: number | string;
  text: DraftText;
  comparedWith: DraftText;
  /** The button that chooses this text. */
  children: ReactNode;
}

/** One version of a text, which unfolds to be read or copied from in full. */
export function TextCard({ caption, at, text, comparedWith, children }: TextCardProps): ReactElement {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  return (
    <Box
      role="group"
      aria-label={caption}
      gap={8}
      padding={12}
      borderRadius="$rowCorner"
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$row"
    >
      <Box>
        <Words kind="label" color="$violet">
          {caption}
        </Words>
        <Words kind="meta">{`${dateAndClockText(at)} · ${t("drafts.length", { count: countCodePoints(text.body) })}`}</Words>
      </Box>
      {text.title !== "" && (
        <Words kind="label" color="$heading" numberOfLines={whole ? undefined : 1}>
          {text.title}
        </Words>
      )}
      {whole ? (
        <ScrollView nestedScrollEnabled tabIndex={0} style={styles.whole}>
          <Words userSelect="text" fontSize={14} lineHeight={21}>
            {text.body}
          </Words>
        </ScrollView>
      ) : (
        <Words fontSize={14} lineHeight={21} numberOfLines={3}>
          {excerptOf(text.body, comparedWith.body)}
        </Words>
      )}
      {text.tags !== "" && (whole || text.tags !== comparedWith.tags) && (
        <Words kind="meta">{`${t("editor.tags")}: ${text.tags}`}</Words>
      )}
      <Row gap={8} flexWrap="wrap">
        {children}
        <Button
          pill
          look="quiet"
          aria-expanded={whole}
          label={t(whole ? "editor.collapse" : "editor.view")}
          onPress={() => setWhole(!whole)}
          style={styles.toggle}
        />
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({ whole: { maxHeight: 280 }, toggle: { paddingHorizontal: 8 } });
