import type { ReactElement } from "react";

/** Options for the stack, and a layout for the screens of every navigator. A phone's own navigation needs neither. */
export const coveredScreens: {
  presentation?: "transparentModal";
  layout?: (screen: { children: ReactElement }) => ReactElement;
} = {};
