import { countCodePoints } from "@tenvotes/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Box, Row } from "@/components/ui/layout";
import { Scroll } from "@/components/ui/native";
import { directionProps } from "@/components/ui/text-direction";
import type { DraftText } from "@/drafts/draft";
import { spliceBetween } from "@/editing/splices";
import { dateAndClockText } from "@/i18n/time";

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
  const excerpt = excerptOf(text.body, comparedWith.body);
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
        <AppText kind="label" color="$violet">
          {caption}
        </AppText>
        <AppText kind="meta">{`${dateAndClockText(at)} · ${t("drafts.length", { count: countCodePoints(text.body) })}`}</AppText>
      </Box>
      {text.title !== "" && (
        <AppText kind="label" color="$heading" numberOfLines={whole ? undefined : 1} {...directionProps(text.title)}>
          {text.title}
        </AppText>
      )}
      {whole ? (
        <Scroll nestedScrollEnabled tabIndex={0} maxHeight={280}>
          <AppText userSelect="text" fontSize={14} lineHeight={21}>
            {text.body}
          </AppText>
        </Scroll>
      ) : (
        <AppText fontSize={14} lineHeight={21} numberOfLines={3} {...directionProps(excerpt)}>
          {excerpt}
        </AppText>
      )}
      {text.tags !== "" && (whole || text.tags !== comparedWith.tags) && (
        <AppText kind="meta">{`${t("editor.tags")}: ${text.tags}`}</AppText>
      )}
      <Row gap={8} flexWrap="wrap">
        {children}
        <Button
          pill
          look="quiet"
          aria-expanded={whole}
          label={t(whole ? "editor.collapse" : "editor.view")}
          onPress={() => setWhole(!whole)}
          paddingHorizontal={8}
        />
      </Row>
    </Box>
  );
}
