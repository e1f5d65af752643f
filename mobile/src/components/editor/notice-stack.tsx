import { useState, type PropsWithChildren, type ReactElement } from "react";

import { Scroll } from "@/components/ui/native";

/** Notices that scroll rather than push the text off a small screen. Without any, it takes no room. */
export function NoticeStack({ children }: PropsWithChildren): ReactElement {
  const [empty, setEmpty] = useState(true);
  return (
    <Scroll
      flexGrow={0}
      flexShrink={0}
      maxHeight="45%"
      marginVertical={empty ? 0 : 8}
      paddingHorizontal="$gutter"
      content={{ gap: 8 }}
      onContentSizeChange={(_width, height) => setEmpty(height === 0)}
    >
      {children}
    </Scroll>
  );
}
