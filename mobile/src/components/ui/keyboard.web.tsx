// A browser resizes the page for its keyboard, so the web build is spared the animation libraries.
import type { PropsWithChildren, ReactElement } from "react";

import { Scroll } from "./native";

export { Fragment as AboveKeyboard, Fragment as InputRoot } from "react";

/** Focusable, so that the arrow keys can scroll a page that has no controls. */
export function FormScroll({ children }: PropsWithChildren): ReactElement {
  return (
    <Scroll tabIndex={0} content={{ flexGrow: 1 }}>
      {children}
    </Scroll>
  );
}
