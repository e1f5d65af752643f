import type { Author } from "@tenvotes/contract";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { Monster } from "@/components/people/monster";
import { AppText } from "@/components/ui/app-text";
import { Scroll } from "@/components/ui/native";
import { Touchable } from "@/components/ui/touchable";
import { sizes } from "@/theme/tokens";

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
    <Scroll
      ref={scroller}
      role="menu"
      aria-label={t("comments.people")}
      keyboardShouldPersistTaps="always"
      flexGrow={0}
      maxHeight={sizes.touch * ROWS_IN_VIEW}
    >
      {people.map((person, index) => (
        <Touchable
          key={person.id}
          role="menuitem"
          flexDirection="row"
          alignItems="center"
          justifyContent="flex-start"
          gap={10}
          paddingHorizontal={8}
          borderRadius="$cardCorner"
          backgroundColor={index === activeIndex ? "$violetBorder" : undefined}
          onPress={() => onChoose(person)}
        >
          <Monster seed={person.monsterSeed} size={32} />
          <AppText kind="label" fontSize={15} numberOfLines={1}>
            {person.username}
          </AppText>
        </Touchable>
      ))}
    </Scroll>
  );
}
