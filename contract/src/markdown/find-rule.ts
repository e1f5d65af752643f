import type Ruler from "markdown-it/lib/ruler.mjs";

/** A ruler gives out its rules only as a list, so the one with a name is the one that goes when it is disabled. */
export function findRule<Rule>(ruler: Ruler<Rule>, name: string): Rule {
  const all = ruler.getRules("");
  ruler.disable(name);
  const others = ruler.getRules("");
  ruler.enable(name);
  const rule = all.find((candidate) => !others.includes(candidate));
  if (!rule) throw new Error(`The rule ${name} is not enabled`);
  return rule;
}
