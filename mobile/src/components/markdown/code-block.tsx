import type { Highlighter } from "@tenvotes/contract/highlight";
import { codeLanguageOf, type Block } from "@tenvotes/contract/markdown";
import { createContext, useContext, useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { Text } from "react-native";

import { highlighterModule, loadHighlighter } from "@/markdown/highlighter";
import { codeColors } from "@/theme/tokens";
import { useObservable } from "@/utils/observable";

import { articleStyles as styles } from "./article-styles";
import { Sideways } from "./sideways";

const HighlighterContext = createContext<Highlighter | undefined>(undefined);

/** Gives the code in these blocks one highlighter, whose bounds are for a whole article. */
export function ArticleCode({ blocks, children }: { blocks: Block[]; children: ReactNode }): ReactElement {
  const loaded = useObservable(highlighterModule);
  const highlight = useMemo(() => blocks && loaded?.createHighlighter(), [loaded, blocks]);
  return <HighlighterContext value={highlight}>{children}</HighlighterContext>;
}

/** Colour changes no letter's width, so nothing moves when the highlighter arrives. */
export function CodeBlock({ code, fenceInfo }: { code: string; fenceInfo: string }): ReactElement {
  const highlight = useContext(HighlighterContext);
  const language = codeLanguageOf(fenceInfo);
  const spans = useMemo(() => language && highlight?.(code, language), [highlight, code, language]);
  useEffect(() => language && void loadHighlighter(), [language]);
  return (
    <Sideways>
      <Text selectable style={styles.code} {...{ dir: "ltr" }}>
        {spans?.map(({ text, kind }, index) =>
          kind ? (
            <Text key={index} style={{ color: codeColors[kind] }}>
              {text}
            </Text>
          ) : (
            text
          ),
        ) ?? code}
      </Text>
    </Sideways>
  );
}
