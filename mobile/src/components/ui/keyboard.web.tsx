// A browser resizes the page for its keyboard, so the web build is spared the animation libraries.
import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

export { Fragment as AboveKeyboard, Fragment as InputRoot } from "react";

/** Focusable, so that the arrow keys can scroll a page that has no controls. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  return <ScrollView tabIndex={0} {...props} />;
}
