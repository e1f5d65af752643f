import { articleRoute, atomRoute, directionOf, profileRoute, type Article } from "@tenvotes/contract";

import { markup } from "../markup";
import type { DrawnText } from "../text/draw-text";
import { shownSize } from "../text/picture";
import { TEXTS } from "../texts";
import type { Preview } from "./head";
import type { PageParts } from "./layout";
import { backBar, byline, followLink, tagChips } from "./parts";

function previewOf(article: Article, { language, description, picture }: DrawnText): Preview {
  const { author } = article;
  return {
    type: "article",
    language,
    title: article.title,
    description,
    route: articleRoute(article.id),
    picture: picture && { route: picture.displayUrl, ...shownSize(picture) },
    author,
    feed: author ? { title: author.username, route: atomRoute(profileRoute(author.username)) } : undefined,
    properties: [
      ["article:published_time", article.createdAt],
      ["article:modified_time", article.editedAt],
      ...article.tags.map((tag): [string, string] => ["article:tag", tag]),
    ],
  };
}

export function articlePage(article: Article, text: DrawnText): PageParts {
  const { language } = text;
  const texts = TEXTS[language];
  return {
    preview: previewOf(article, text),
    data: { article },
    bar: backBar(texts.article, language),
    main: markup`<article class="article">
<div class="heading"><h1 dir="${directionOf(article.title)}">${article.title}</h1>
<div>${byline(article, language, article.editedAt && ` · ${texts.edited}`)}${article.author && followLink(articleRoute(article.id), language)}</div></div>
<div class="text" data-text>${text.html}</div>
${tagChips(article.tags)}
<div class="score" role="img" aria-label="${texts.tally(article)}"><b>+${article.plus}</b> <b>−${article.minus}</b></div>
<h2 class="section">${texts.comments} · ${article.commentCount}</h2>
<noscript><p class="meta">${texts.commentsInApp}</p></noscript>
</article>`,
  };
}
