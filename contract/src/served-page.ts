import type { Article, Card, FeedQuery } from "./schemas/articles";
import type { Page } from "./schemas/parts";
import type { Profile } from "./schemas/people";

/** The elements of a server's page that the app looks for when it takes over. */
export const SERVED_PAGE = {
  content: "body > .served",
  data: "body > script[type='application/json']",
  /** These two match the same parts, in the same order, in a page and in the app. */
  textParts: "[data-text] > *, [data-text] :is(li, tr, [role=listitem], [role=row])",
  rows: "[data-row]",
} as const;

/** Where the app keeps its session. In a browser, that is a key of `localStorage`. */
export const SESSION_KEY = "tenvotes.session";

/** What a page was drawn from, as the API would give it to a guest. */
export interface PageData {
  article?: Article;
  profile?: Profile;
  list?: { filter: Omit<FeedQuery, "cursor">; page: Page<Card> };
}
