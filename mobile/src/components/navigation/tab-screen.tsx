import type { ReactElement, ReactNode } from "react";

import { Heading } from "@/components/ui/app-text";

import { Screen } from "./screen";
import { WordmarkBar } from "./top-bar";

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, action, children }: TabScreenProps): ReactElement {
  return (
    <Screen title={title} bar={<WordmarkBar action={action} />}>
      {children}
    </Screen>
  );
}

export function LargeTitle({ children }: { children: string }): ReactElement {
  return (
    <Heading aria-level={1} kind="title">
      {children}
    </Heading>
  );
}
