import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/navigation/screen";
import { BackButton } from "@/components/navigation/top-bar";
import { Heading, AppText } from "@/components/ui/app-text";
import { WelcomeGradient } from "@/components/ui/gradient";
import { FormScroll } from "@/components/ui/keyboard";
import { Column, Panel, Row } from "@/components/ui/layout";
import { sizes } from "@/theme/tokens";

interface WelcomeFrameProps {
  title: string;
  lead: string;
  /** Stands above the title, in place of the back arrow. */
  portrait?: ReactNode;
  children: ReactNode;
}

/** The gradient page of signing in, and of everything that a mailed link opens. */
export function WelcomeFrame({ title, lead, portrait, children }: WelcomeFrameProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const textAlign = portrait ? "center" : undefined;
  return (
    <Screen title={title} bar={null}>
      <WelcomeGradient />
      <FormScroll>
        <Column
          maxWidth={480}
          marginVertical={portrait ? "auto" : 0}
          gap={12}
          paddingHorizontal="$gutter"
          paddingTop={top + 8}
          paddingBottom={bottom + sizes.gutter}
        >
          {portrait ?? (
            <Row marginLeft={-8}>
              <BackButton color="heading" />
            </Row>
          )}
          <Heading aria-level={1} kind="title" marginTop={8} textAlign={textAlign}>
            {title}
          </Heading>
          <AppText color="$heading" textAlign={textAlign}>
            {lead}
          </AppText>
          <Panel marginTop={8} gap={14} borderWidth={0}>
            {children}
          </Panel>
        </Column>
      </FormScroll>
    </Screen>
  );
}
