import { TamaguiProvider } from "@tamagui/core";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";

import "@/i18n";
import { tamagui } from "@/theme/tamagui";

import { ArticlePicture } from "./article-picture";

const COLUMN = 358;

function draw(width, height) {
  const picture = { id: "1", width, height, bytes: 1, originalUrl: "/media/o", displayUrl: "/media/d", isLarge: false };
  render(
    <TamaguiProvider config={tamagui} defaultTheme="dark">
      <ArticlePicture picture={picture} alt="Roofs" />
    </TamaguiProvider>,
  );
}

/** Lays out what was drawn with Yoga, as a phone does, in a column of text. */
async function boxOnPhone() {
  const Yoga = await globalThis.loadYoga();
  const config = Yoga.Config.create();
  config.setErrata(Yoga.ERRATA_ALL);
  function nodeOf({ props, children }) {
    const node = Yoga.Node.create(config);
    const style = StyleSheet.flatten(props.style) ?? {};
    for (const size of ["Width", "MinWidth", "MaxWidth", "MinHeight", "MaxHeight", "AspectRatio"]) {
      node[`set${size}`](style[size[0].toLowerCase() + size.slice(1)]);
    }
    if (style.alignSelf === "center") node.setAlignSelf(Yoga.ALIGN_CENTER);
    if (style.overflow === "hidden") node.setOverflow(Yoga.OVERFLOW_HIDDEN);
    if (style.position === "absolute") node.setPositionType(Yoga.POSITION_TYPE_ABSOLUTE);
    (children ?? []).filter((child) => child.props).forEach((child, index) => node.insertChild(nodeOf(child), index));
    return node;
  }
  const column = nodeOf({ props: {}, children: [screen.toJSON()] });
  column.calculateLayout(COLUMN, undefined);
  const { width, height } = column.getChild(0).getComputedLayout();
  return [width, height, column.getComputedHeight()];
}

test.each([
  [200, 100, [200, 100, 100]],
  [100, 300, [100, 300, 300]],
  [1432, 716, [COLUMN, 179, 179]],
])("a picture of %d by %d gets a box of its own shape on a phone", async (width, height, box) => {
  draw(width, height);
  expect(await boxOnPhone()).toEqual(box);
});

test("a very tall picture takes a screen and a half, and says that it opens whole", async () => {
  draw(800, 20_000);
  const tallest = Dimensions.get("window").height * 1.5;
  expect(await boxOnPhone()).toEqual([COLUMN, tallest, tallest]);
  expect(screen.getByRole("button", { name: "Open in full: Roofs. Tap to see it whole" })).toBeOnTheScreen();
});

test("a picture that failed is loaded again on Retry", () => {
  draw(200, 100);
  fireEvent(screen.getByLabelText("Roofs"), "error", { nativeEvent: { error: "Offline" } });
  expect(screen.queryByLabelText("Roofs")).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(screen.getByLabelText("Roofs")).toBeOnTheScreen();
});
