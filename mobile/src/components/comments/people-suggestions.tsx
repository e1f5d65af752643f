import type { Author } from "@tenvotes/contract";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Monster } from "@/components/people/monster";
import { Tap } from "@/components/ui/tap";
import { Words } from "@/components/ui/words";
import { colors, radii, sizes } from "@/theme/tokens";

/** Half a row more shows that the list scrolls. */
const ROWS_IN_VIEW = 3.5;

interface PeopleSuggestionsProps {
  people: Author[];
  activeIndex: number;
  onChoose: (person: Author) => void;
}

export function PeopleSuggestions({ people, activeIndex, onChoose }: PeopleSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  useEffect(
    () => scroller.current?.scrollTo({ y: Math.max(0, activeIndex - 2) * sizes.touch, animated: false }),
    [activeIndex],
  );
  return (
    <ScrollView
      ref={scroller}
      role="menu"
      aria-label={t("comments.people")}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {people.map((person, index) => (
        <Tap
          key={person.id}
          role="menuitem"
          style={[styles.row, index === activeIndex && styles.active]}
          onPress={() => onChoose(person)}
        >
          <Monster seed={person.monsterSeed} size={32} />
          <Words kind="label" fontSize={15} numberOfLines={1}>
            {person.username}
          </Words>
        </Tap>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: sizes.touch * ROWS_IN_VIEW },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 10,
    paddingHorizontal: 8,
    borderRadius: radii.card,
  },
  active: { backgroundColor: colors.violetBorder },
});
