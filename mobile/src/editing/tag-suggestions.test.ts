import { suggestTags } from "./tag-suggestions";

test.each([
  ["", ["tea, ", "travel, ", "ёлки, "]],
  ["Tea, ", ["tea, travel, ", "tea, ёлки, "]],
  ["#home #Ё", ["home, ёлки, "]],
  ["tea, T", ["tea, travel, "]],
  ["a1, a2, a3, a4, a5, ", []],
])("what %j can become", (field, completed) => {
  expect(suggestTags(field, ["tea", "travel", "ёлки"]).map((suggestion) => suggestion.field)).toEqual(completed);
});
