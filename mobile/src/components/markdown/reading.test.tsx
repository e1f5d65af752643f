import { TamaguiProvider } from "@tamagui/core";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { ScrollerContext } from "@/components/ui/scroller";
import "@/i18n";
import { highlighterModule } from "@/markdown/highlighter";
import { tamagui } from "@/theme/tamagui";
import { codeColors } from "@/theme/tokens";

import { ArticleBody } from "./article-body";

const NO_PICTURES = [];
const FILLER = "Some words in between.\n\n".repeat(300);
const scroller = { show: jest.fn(), distanceTo: () => 0 };

function draw(body, props = {}) {
  scroller.show.mockClear();
  render(
    <TamaguiProvider config={tamagui} defaultTheme="dark">
      <ScrollerContext value={scroller}>
        <ArticleBody body={body} pictures={NO_PICTURES} {...props} />
      </ScrollerContext>
    </TamaguiProvider>,
  );
}

function follow(name) {
  fireEvent.press(screen.getByRole("link", { name }));
}

async function expectShown(text) {
  const shown = () =>
    screen.root.findAll((node) => node.instance === scroller.show.mock.lastCall?.[0] && node.instance);
  await waitFor(() => expect(shown()[0]?.children[0]).toHaveTextContent(text));
}

test("a footnote of a long article is a link from the first screen on, and leads there and back", async () => {
  draw(`A claim.[^a]\n\n${FILLER}[^a]: Its source.`);
  follow("Footnote 1");
  await expectShown(/Its source/);
  follow("Back to the text");
  await expectShown(/A claim/);
});

test("a link to a heading unfolds the article as far as it, and a missing one moves nothing", async () => {
  draw(`[Down](#Итоги) [Lost](#none)\n\n${FILLER}## Итоги\n\nThe end.`, { startFolded: true });
  follow("Lost");
  expect(screen.getByRole("button", { name: "Show the whole article" })).toBeOnTheScreen();
  follow("Down");
  await expectShown("Итоги");
  expect(scroller.show).toHaveBeenCalledTimes(1);
});

test("an article opens at the heading in its address", async () => {
  draw(`${FILLER}## Итоги\n\nThe end.`, { openAt: encodeURIComponent("итоги") });
  await expectShown("Итоги");
});

test("a link to this community opens in the app, and an unfinished one is no link", () => {
  const push = jest.spyOn(router, "push").mockImplementation(() => {});
  draw("[Anna](http://stand-in/u/anna) [nowhere](https://)");
  expect(screen.getAllByRole("link").length).toBe(1);
  follow("Anna");
  expect(push).toHaveBeenCalledWith("/u/anna");
});

test("a poem keeps its lines, and tasks are boxes", () => {
  draw("Roses are red,\nviolets are blue\n\n- [x] Tea\n- [ ] Roofs");
  expect(screen.getByText("Roses are red,\nviolets are blue", { normalizer: (text) => text })).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Tea" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Roofs" })).not.toBeChecked();
});

test("each paragraph runs the way its own letters do", () => {
  draw("שלום, world\n\nHello, עולם");
  expect(screen.getByText(/שלום/)).toHaveStyle({ direction: "rtl", writingDirection: "rtl" });
  expect(screen.getByText(/Hello/)).toHaveStyle({ direction: "ltr", writingDirection: "ltr" });
});

test("only code in a known language loads the highlighter, and is then coloured", async () => {
  draw("```brainfuck\nconst\n```\n\n    const");
  await new Promise((resolve) => setTimeout(resolve));
  expect(highlighterModule.get()).toBeNull();
  draw("```js\nconst a = 1;\n```");
  expect(await screen.findByText("const")).toHaveStyle({ color: codeColors.keyword });
});
