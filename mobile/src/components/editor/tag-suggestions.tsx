import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Scroll } from "@/components/ui/native";
import { textControl } from "@/components/ui/text-control";
import { Touchable } from "@/components/ui/touchable";
import { suggestTags } from "@/editing/tag-suggestions";
import { usePopularTags } from "@/queries/search";

const MOST_SHOWN = 10;

interface TagSuggestionsProps {
  field: string;
  onChange: (field: string) => void;
}

export function TagSuggestions({ field, onChange }: TagSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const suggestions = suggestTags(field, usePopularTags().data ?? []).slice(0, MOST_SHOWN);
  if (suggestions.length === 0) return null;
  return (
    <Scroll horizontal showsHorizontalScrollIndicator={false} content={{ gap: 6 }} {...textControl.keepsFocus}>
      {suggestions.map(({ tag, field: completed }) => (
        // Tab leads on to the body, and they leave with the field's focus.
        <Touchable key={tag} tabIndex={-1} aria-label={t("search.addTag", { tag })} onPress={() => onChange(completed)}>
          <Badge text={`#${tag}`} />
        </Touchable>
      ))}
    </Scroll>
  );
}
