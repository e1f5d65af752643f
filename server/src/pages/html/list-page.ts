import { SECTIONS, type FeedQuery, type Language, type Profile, type Section } from "@tenvotes/contract";

import { EARLIER_ROUTE, namesOf, type List, type ListNames } from "../lists";
import { markup, type Content, type Markup } from "../markup";
import { dateText, TEXTS } from "../texts";
import type { PageParts } from "./layout";
import { backBar, cardHtml, followLink, icon, iconLink, monster, wordmarkBar } from "./parts";

function isEarlier({ profile, tag, filter }: List): boolean {
  return !profile && !tag && !filter.section;
}

function routeWith(route: string, { section, before, cursor }: FeedQuery): string {
  const given = Object.entries({ section: section === "mid" ? undefined : section, before, cursor });
  const query = new URLSearchParams(given.filter((entry): entry is [string, string] => entry[1] !== undefined));
  return query.size > 0 ? `${route}?${query}` : route;
}

/** The list's next page. After mid's last come the articles that have left it. */
function nextLink({ filter, page }: List, route: string, language: Language): Content {
  const texts = TEXTS[language];
  const isRanked = filter.section === "top" || filter.section === "btm";
  const [href, label] = page.nextCursor
    ? [routeWith(route, { ...filter, cursor: page.nextCursor }), isRanked ? texts.more : texts.older]
    : filter.section === "mid"
      ? [routeWith(EARLIER_ROUTE, { before: page.items.at(-1)?.id }), texts.earlier]
      : [];
  return href && markup`<a class="button" rel="next" href="${href}">${label}</a>`;
}

function sectionTabs(chosen: Section, language: Language): Markup {
  const { sections, search } = TEXTS[language];
  const tabs = SECTIONS.map(
    (section) =>
      markup`<a href="${routeWith("/sections", { section })}" aria-current="${String(section === chosen)}">${icon(section, 20)}${section}</a>`,
  );
  return markup`<h1 class="unseen">${sections}</h1><nav class="segments" aria-label="${sections}"><div>${tabs}</div>${iconLink("search", search, "/search")}</nav>`;
}

function profileHeader(profile: Profile, { language, route, feedRoute }: ListNames): Markup {
  const texts = TEXTS[language];
  const followers = texts.followers[new Intl.PluralRules(language).select(profile.followerCount)];
  return markup`<div class="profile">
<div class="portrait">${monster(profile, 104)}</div>
<h1>${profile.username}</h1>
<div class="statistics"><p><b>${profile.followerCount}</b> ${followers}</p><p><b>${dateText(profile.createdAt, language)}</b> ${texts.joined}</p></div>
${followLink(route, language)}
${iconLink("feed", texts.feed, feedRoute)}
<h2 class="section">${texts.articles}</h2>
</div>`;
}

function barOf(list: List, { language, title, feedRoute }: ListNames): Content {
  const texts = TEXTS[language];
  if (isEarlier(list)) return backBar(markup`<h1>${texts.earlier}</h1>`, language);
  if (list.tag) return [backBar(markup`<h1>${title}</h1>`, language), iconLink("feed", texts.feed, feedRoute)];
  return list.profile ? backBar(texts.profile, language) : wordmarkBar(language);
}

/** `isHome` for `/`, which is the sections only for a guest. */
export function listPage(list: List, isHome: boolean): PageParts {
  const { profile, filter, cursor, page } = list;
  const { section } = filter;
  const names = namesOf(list, page.items);
  const { language, title, description, feedRoute } = names;
  const route = isEarlier(list) ? EARLIER_ROUTE : names.route;
  const texts = TEXTS[language];
  const isEmpty = page.items.length === 0;
  const cards = markup`${profile && profileHeader(profile, names)}${section && sectionTabs(section, language)}
<div class="cards">
${isEmpty ? markup`<p class="empty section">${texts.empty}</p>` : page.items.map((card) => cardHtml(card, language))}
${nextLink(list, route, language)}
</div>`;
  const forMembers = markup`<p class="members empty"><a class="button" href="/sections">${texts.toSections}</a></p>`;

  return {
    preview: {
      language,
      title: section && !isHome ? `${texts.sections}: ${section}` : title,
      description,
      // Any word is a tag, so an unused one is no page to find.
      route: list.tag && isEmpty ? undefined : routeWith(route, { ...filter, cursor }),
      type: profile && "profile",
      author: profile,
      feed: profile || list.tag ? { title, route: feedRoute } : undefined,
    },
    // The app's lists begin at the newest, so it would lose the place of one who reads older pages.
    data: cursor ? undefined : { profile, list: { filter, page } },
    bar: barOf(list, names),
    main: isHome && !cursor ? markup`<div class="guests">${cards}</div>${forMembers}` : cards,
  };
}
