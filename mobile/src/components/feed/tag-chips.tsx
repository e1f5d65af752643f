import { router } from "expo-router";
import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { tagRoute } from "@/utils/routes";

export function TagChips({ tags }: { tags: string[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <Row flexWrap="wrap" columnGap={6}>
      {/* Keyed by place, so that a recycled card reuses its chips. */}
      {tags.map((tag, place) => (
        <Touchable key={place} role="link" maxWidth="100%" onPress={() => router.push(tagRoute(tag))}>
          <Badge text={`#${tag}`} />
        </Touchable>
      ))}
    </Row>
  );
}
