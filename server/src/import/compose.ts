import {
  countCodePoints,
  fieldProblemText,
  isFieldProblem,
  newArticleSchema,
  type NewArticle,
} from "@tenvotes/contract";
import { rewriteLinks } from "@tenvotes/contract/tidy";

import { linkKey, type Pictures } from "./pictures/survey";
import type { Post } from "./posts/post";
import { Skip } from "./skip";

export interface Addresses {
  pictures: Pictures<{ address: string }>;
  linkTo(destination: string): string | null | undefined;
}

/** The article as it is to be stored, checked as any other is, and what it lost. Throws `Skip` if it is past a limit. */
export function composeArticle(
  post: Post,
  { pictures, linkTo }: Addresses,
): { article: Required<NewArticle>; notes: string[] } {
  const notes: string[] = [];
  const body = rewriteLinks(post.body, (link) => {
    const picture = pictures.get(linkKey(link));
    const name = link.destination.slice(0, 100);
    if (picture && "address" in picture) return picture.address;
    if (link.kind === "picture") {
      if (picture) notes.push(`picture ${name} left as its alt text (${picture.refusal})`);
      return picture ? null : undefined;
    }
    const destination = linkTo(link.destination);
    if (destination === null) notes.push(`link to ${name} left as its text (it leads to no imported post)`);
    return destination;
  });

  const { data, error } = newArticleSchema.safeParse({ title: post.title, body, tags: post.tags });
  if (data) return { article: { tags: [], ...data }, notes };
  const problem = error.issues[0]?.message ?? "";
  const length = { title_long: post.title, body_long: body }[problem];
  const rule =
    problem === "body_empty" ? "it has no text" : isFieldProblem(problem) ? fieldProblemText(problem, "en") : problem;
  throw new Skip(length ? `${rule} This one has ${countCodePoints(length).toLocaleString("en")}.` : rule);
}
