import { newArticleSchema, splitTagsField, type NewArticle } from "@tenvotes/contract";

import { uploadIdsIn } from "@/editing/picture-marks";

import { articleOf, type Draft, type DraftText, type DraftUpload } from "./draft";

export class NotPublishable extends Error {
  constructor(readonly reason: "fields" | "pictures") {
    super(`The draft's ${reason} are not ready`);
  }
}

/** The key of one of the contract's field problems. */
export function fieldProblemOf(field: keyof DraftText, typed: string): string | undefined {
  const value = field === "tags" ? splitTagsField(typed) : typed;
  return newArticleSchema.shape[field].safeParse(value).error?.issues[0]?.message;
}

/** The pictures in the body that the server does not have, in the body's order. */
export function unfinishedUploads({ body, uploads }: Draft): DraftUpload[] {
  return uploadIdsIn(body)
    .map((id) => uploads.find((upload) => upload.id === id) ?? { id, name: "", picture: null })
    .filter(({ picture }) => picture === null);
}

/** The article as the server will store it. */
export function publishableArticleOf(draft: Draft): NewArticle {
  const article = newArticleSchema.safeParse(articleOf(draft)).data;
  if (!article) throw new NotPublishable("fields");
  if (unfinishedUploads(draft).length > 0) throw new NotPublishable("pictures");
  return article;
}
