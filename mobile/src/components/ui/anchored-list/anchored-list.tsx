// Not a FlashList: that one reaches a far row by scrolling through estimates, and corrects for added rows afterwards.
// Here every row is a direct child of the scroll view, in normal flow, which is what a platform can anchor.
import {
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { View, type ScrollViewProps } from "react-native";

import { observable } from "@/utils/observable";

import { Scroll } from "../native";
import { ScrollerContext } from "../scroller";
import { ListCell, type Cells } from "./list-cell";
import { showPlace, usePlacing, type ListPlace } from "./list-place";
import { rowAt, rowsInView } from "./row-range";
import { useDrawnRows } from "./use-drawn-rows";
import { useHeaderScroller } from "./use-header-scroller";
import { useScrollAnchor } from "./use-scroll-anchor";

const ROWS_NEAR_END = 10;

export interface AnchoredListHandle<Item> {
  itemsInView: () => Item[];
  showTop: () => void;
}

interface AnchoredListProps<Item> extends Pick<ScrollViewProps, "refreshControl"> {
  ref: Ref<AnchoredListHandle<Item>>;
  items: Item[];
  /** Keep it the same between renders, or every row draws again. */
  renderRow: (item: Item) => ReactElement;
  /** Better too small than too large: it decides how many rows fill the screen. */
  guessHeight: (item: Item) => number;
  /** Each new one starts the list anew, with that row in its first paint. */
  place: ListPlace | null;
  /** Paints nothing while a place is awaited. */
  hidden: boolean;
  /** Rows may be added under the header. Those in view then stay still, and the header gives way. */
  expectsRows: boolean;
  /** Called at every render near the end. */
  onNearEnd: () => void;
  header: ReactNode;
  footer: ReactNode;
}

/** A virtualised list under a header, which starts at any row and grows both ways without moving what is in view. */
export function AnchoredList<Item extends { id: string }>({ ref, ...props }: AnchoredListProps<Item>): ReactElement {
  const { items, renderRow, guessHeight, place, expectsRows } = props;
  const [cells] = useState((): Cells => ({ views: new Map(), heights: new Map() }));
  const [offsets] = useState(() => observable(0));
  const header = useRef<View>(null);
  const footer = useRef<View>(null);
  const [placed, setPlaced] = useState<ListPlace | null>(null);
  const [rowsShow, setRowsShow] = useState(true);
  const placing = place === placed ? null : place;
  // The first paint of a place has only the rows that fill the screen.
  const painted = useDeferredValue(placed) === placed && placing === null;

  const ids = items.map(({ id }) => id);
  const heights = items.map((item) => cells.heights.get(item.id) ?? guessHeight(item));
  const { isDrawn, lastDrawn, moveTo } = useDrawnRows(ids, heights, placing, painted);
  const { anchor, scrollProps } = useScrollAnchor(expectsRows && rowsShow ? 1 : 0, followScroll);
  const [scroller, moving] = useHeaderScroller(anchor, offsets);
  const hidden = props.hidden || placing !== null || moving;

  function viewAt(index: number): View | null {
    return cells.views.get(ids[index] ?? "") ?? footer.current;
  }

  function topAt(index: number): number {
    const view = viewAt(index);
    return view ? anchor.topOf(view) : 0;
  }

  function followScroll(): void {
    offsets.set(anchor.offset());
    const id = ids[rowAt(ids.length, topAt, anchor.offset())];
    if (hidden || id === undefined) return;
    moveTo(id);
    setRowsShow(topAt(0) < anchor.offset() + anchor.height());
  }

  function moveToPlace(wanted: ListPlace): void {
    const index = Math.max(0, ids.indexOf(wanted.id ?? ""));
    const row = viewAt(index);
    if (row) showPlace(anchor, row, wanted);
    moveTo(ids[index] ?? "");
    setRowsShow(true);
  }

  usePlacing(anchor, placing, moveToPlace, setPlaced);

  useEffect(() => {
    if (items.length > 0 && lastDrawn >= items.length - ROWS_NEAR_END) props.onNearEnd();
  });

  useImperativeHandle(ref, () => ({
    itemsInView: () =>
      hidden
        ? []
        : rowsInView(ids.length, topAt, anchor.offset(), anchor.height()).flatMap((index) => items[index] ?? []),
    showTop: () => header.current && anchor.show(header.current),
  }));

  return (
    <Scroll
      {...scrollProps}
      scrollEventThrottle={16}
      refreshControl={props.refreshControl}
      content={{ opacity: hidden ? 0 : 1 }}
    >
      <View ref={header} collapsable={false}>
        <ScrollerContext value={scroller}>{props.header}</ScrollerContext>
      </View>
      {items.map((item, index) => (
        <ListCell
          key={item.id}
          item={item}
          cells={cells}
          emptyHeight={isDrawn(index) ? undefined : heights[index]}
          renderRow={renderRow}
        />
      ))}
      <View ref={footer} collapsable={false}>
        {props.footer}
      </View>
    </Scroll>
  );
}
