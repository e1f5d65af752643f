export { BottomSheet } from "./bottom-sheet";
export { SwipeToRemove } from "./swipe-to-remove";
