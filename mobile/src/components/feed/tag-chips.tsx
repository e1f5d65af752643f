import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/layout";
import { Tap } from "@/components/ui/tap";
import { tagRoute } from "@/utils/routes";

export function TagChips({ tags }: { tags: string[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <Row flexWrap="wrap" columnGap={6}>
      {/* Keyed by place, so that a recycled card reuses its chips. */}
      {tags.map((tag, place) => (
        <Tap key={place} role="link" style={styles.chip} onPress={() => router.push(tagRoute(tag))}>
          <Badge text={`#${tag}`} />
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: "100%" } });
