import {
  atomRoute,
  feedQuerySchema,
  PRODUCT_NAME,
  profileRoute,
  SECTIONS,
  tagRoute,
  usernameSchema,
  type Card,
  type FeedQuery,
  type Language,
  type Page,
  type Profile,
} from "@tenvotes/contract";
import type { FastifyRequest } from "fastify";

import { listArticles } from "../articles/feed";
import type { Context } from "../context";
import type { Cacheable } from "../http/cache";
import { readProfile } from "../people/profile";
import { orNotFound } from "../request-error";
import { languageOfText, TEXTS } from "./texts";

/** The community's articles of any age, newest first. */
export const EARLIER_ROUTE = "/earlier";

/** An id or a cursor from an address. Anything else names nothing. */
export function readKey(given: unknown): string {
  return orNotFound(typeof given === "string" && /^[\w-]+$/.test(given) ? given : undefined);
}

/** Whose articles a page or feed lists: a person's, a tag's or the whole community's. */
export interface Subject {
  profile?: Profile;
  tag?: string;
}

export interface List extends Subject {
  filter: Omit<FeedQuery, "cursor">;
  cursor?: string;
  page: Page<Card>;
}

export async function findSubject(context: Context, { params }: FastifyRequest): Promise<Subject> {
  const { username, tag } = params as { username?: string; tag?: string };
  if (tag !== undefined) return { tag: orNotFound(feedQuerySchema.safeParse({ tag }).data?.tag) };
  if (username === undefined) return {};
  return { profile: await readProfile(context, null, orNotFound(usernameSchema.safeParse(username).data)) };
}

export async function readList(context: Context, subject: Subject, query: FeedQuery = {}): Promise<Cacheable<List>> {
  const filter = { section: query.section, before: query.before, tag: subject.tag, authorId: subject.profile?.id };
  const { answer, changesAt } = await listArticles(context, { ...filter, cursor: query.cursor });
  return { answer: { ...subject, filter, cursor: query.cursor, page: answer }, changesAt };
}

/** The list of a page's address. As in the app, an unknown section is mid. */
export async function readListAt(context: Context, request: FastifyRequest): Promise<Cacheable<List>> {
  const query = request.query as Record<string, unknown>;
  const [before, cursor] = [query.before, query.cursor].map((key) => (key ? readKey(key) : undefined));
  const subject = await findSubject(context, request);
  if (subject.profile || subject.tag) return readList(context, subject, { cursor });
  if (request.routeOptions.url?.startsWith(EARLIER_ROUTE)) return readList(context, subject, { before, cursor });
  return readList(context, subject, { section: SECTIONS.find((known) => known === query.section) ?? "mid", cursor });
}

export interface ListNames {
  language: Language;
  title: string;
  description: string;
  route: string;
  feedRoute: string;
}

export function namesOf({ profile, tag }: Subject, cards: Card[]): ListNames {
  const inRussian = cards.filter(({ title, excerpt }) => languageOfText(`${title} ${excerpt}`) === "ru");
  const language = cards.length === 0 ? languageOfText(tag ?? "") : inRussian.length * 2 > cards.length ? "ru" : "en";
  const texts = TEXTS[language];
  const [title, description, route] = profile
    ? [profile.username, texts.aboutPerson(profile.username), profileRoute(profile.username)]
    : tag
      ? [`#${tag}`, texts.aboutTag(tag), tagRoute(tag)]
      : [PRODUCT_NAME, texts.about];
  return { language, title, description, route: route ?? "/sections", feedRoute: atomRoute(route) };
}
