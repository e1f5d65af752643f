import { memo, useCallback, type ReactElement } from "react";
import { View } from "react-native";

/** What a list knows of its rows, by their ids. */
export interface Cells {
  views: Map<string, View>;
  heights: Map<string, number>;
}

interface ListCellProps<Item> {
  item: Item;
  cells: Cells;
  /** Given for a row that is far from the screen, which is then an empty box. */
  emptyHeight: number | undefined;
  renderRow: (item: Item) => ReactElement;
}

function Cell<Item extends { id: string }>({ item, cells, emptyHeight, renderRow }: ListCellProps<Item>): ReactElement {
  const { id } = item;
  const register = useCallback(
    (view: View | null) => void (view ? cells.views.set(id, view) : cells.views.delete(id)),
    [cells, id],
  );
  return (
    <View ref={register} collapsable={false} style={{ height: emptyHeight }}>
      {emptyHeight === undefined && (
        <View onLayout={({ nativeEvent }) => cells.heights.set(id, nativeEvent.layout.height)}>{renderRow(item)}</View>
      )}
    </View>
  );
}

export const ListCell = memo(Cell) as typeof Cell;
