import type { Author } from "@tenvotes/contract";
import type { ReactElement, ReactNode } from "react";

import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";

import { ProfileLink } from "./byline";
import { Monster } from "./monster";

interface PersonRowProps {
  person: Author | null;
  /** Draws the eye to a row with something unread. */
  fresh?: boolean;
  onPress: () => void;
  /** A button at the row's end. */
  action?: ReactNode;
  children: ReactNode;
}

/** A list row whose monster leads to the profile, and whose words to what the row is about. */
export function PersonRow({ person, fresh, onPress, action, children }: PersonRowProps): ReactElement {
  return (
    <Row
      gap={12}
      paddingHorizontal={12}
      borderWidth={1}
      borderRadius="$rowCorner"
      borderColor={fresh ? "$brand" : "$border"}
      backgroundColor="$row"
    >
      <ProfileLink author={person} labelled>
        <Monster seed={person?.monsterSeed} size={48} />
      </ProfileLink>
      <Touchable role="link" flex={1} gap={2} paddingVertical={12} onPress={onPress}>
        {children}
      </Touchable>
      {action}
    </Row>
  );
}
