import {
  articleRoute,
  directionOf,
  PRODUCT_NAME,
  profileRoute,
  tagRoute,
  type Author,
  type Card,
  type Language,
} from "@tenvotes/contract";

import { markup, type Content, type Markup } from "../markup";
import { monsterRoute } from "../monsters";
import { dateText, TEXTS } from "../texts";

const ICONS = {
  back: "M20 12H5m6.5-7-7 7 7 7",
  comment: "M4 20l1.2-4.3A8.5 8.5 0 1 1 8.3 18.8z",
  feed: "M5 5a14 14 0 0 1 14 14M5 11.5a7.5 7.5 0 0 1 7.5 7.5M5.5 18.5h.01",
  search: "M16 16l4.5 4.5M18 11a7 7 0 1 1-14 0 7 7 0 0 1 14 0",
  mid: "M4.5 7.5h15m-15 4.5h15m-15 4.5h15",
  top: "M5 15.5l7-7 7 7",
  btm: "M5 8.5l7 7 7-7",
};

export function icon(name: keyof typeof ICONS, size = 24): Markup {
  return markup`<svg aria-hidden="true" viewBox="0 0 24 24" width="${size}" height="${size}"><path d="${ICONS[name]}"/></svg>`;
}

export function iconLink(name: keyof typeof ICONS, label: string, href: string): Markup {
  return markup`<a class="icon" href="${href}" aria-label="${label}">${icon(name)}</a>`;
}

export function backBar(title: Content, language: Language): Markup {
  return markup`${iconLink("back", TEXTS[language].back, "/")}<div class="bar-title">${title}</div>`;
}

export function wordmarkBar(language: Language): Markup {
  return markup`<div class="side"></div><a class="wordmark" href="/">${PRODUCT_NAME.toUpperCase()}</a><div class="side"><a class="quiet guests" href="/sign-in">${TEXTS[language].signIn}</a></div>`;
}

export function monster(author: Author | null, size = 40): Markup {
  if (!author) return markup`<span class="monster"></span>`;
  return markup`<img class="monster" src="${monsterRoute(author, "svg")}" alt="" width="${size}" height="${size}" loading="lazy">`;
}

export function byline({ author, createdAt }: Card, language: Language, note?: Content): Markup {
  const date = markup`<time datetime="${createdAt}">${dateText(createdAt, language)}</time>`;
  const inside = markup`${monster(author)}<span><b>${author?.username ?? TEXTS[language].deletedUser}</b> <span class="meta">${date}${note}</span></span>`;
  return author
    ? markup`<a class="byline" href="${profileRoute(author.username)}">${inside}</a>`
    : markup`<div class="byline">${inside}</div>`;
}

/** Following is done in the app, after signing in. */
export function followLink(here: string, language: Language): Markup {
  return markup`<a class="button" href="/sign-in?next=${encodeURIComponent(here)}" rel="nofollow">${TEXTS[language].follow}</a>`;
}

export function tagChips(tags: string[]): Content {
  return (
    tags.length > 0 &&
    markup`<div class="tags">${tags.map((tag) => markup`<a href="${tagRoute(tag)}" rel="tag"><span>#${tag}</span></a> `)}</div>`
  );
}

export function cardHtml(card: Card, language: Language): Markup {
  return markup`<article class="card" data-row="${card.id}">
${byline(card, language, ` · ${card.minutes} ${TEXTS[language].minutes}`)}
<h2 dir="${directionOf(card.title)}"><a href="${articleRoute(card.id)}">${card.title}</a></h2>
${card.excerpt && markup`<p dir="${directionOf(card.excerpt)}">${card.excerpt}</p>`}
<div class="chips">${tagChips(card.tags)}</div>
<div class="tally" role="img" aria-label="${TEXTS[language].tally(card)}"><b>+${card.plus}</b> <b>−${card.minus}</b> <b>${icon("comment", 17)}${card.commentCount}</b></div>
</article>`;
}
