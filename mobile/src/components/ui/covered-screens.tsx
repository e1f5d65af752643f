// A phone's own navigation already keeps covered screens as they are.
export { Fragment as CoveredScreen } from "react";

export const STACK_PRESENTATION: "transparentModal" | undefined = undefined;
