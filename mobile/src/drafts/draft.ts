import { splitTagsField, type Article, type NewArticle, type Picture } from "@tenvotes/contract";

import { addressSplices } from "@/editing/picture-marks";
import { applySplices, caretAt, type SelectedText, type Span } from "@/editing/splices";
import { randomId } from "@/utils/random-id";

/** The three fields exactly as typed, valid or not. */
export interface DraftText {
  title: string;
  body: string;
  tags: string;
}

export interface DraftUpload {
  id: string;
  name: string;
  /** The server's answer; null until the upload has ended. */
  picture: Picture | null;
}

export interface Draft extends DraftText {
  id: string;
  /** The published article that this draft edits, and the revision that the edit began from. */
  articleId: string | null;
  baseRevision: number | null;
  caret: Span;
  uploads: DraftUpload[];
  /** The idempotency key. It is made with the draft, so every stored copy has it before anything is sent. */
  publishKey: string;
  /** Fingerprints of the texts that were sent and may have arrived, though no answer said so. */
  unanswered: string[];
  /** Its text was published as it stands. The draft remains for the text that an edit conflict left among its versions. */
  published: boolean;
  updatedAt: number;
}

export const NO_TEXT: DraftText = { title: "", body: "", tags: "" };

export function newDraft(): Draft {
  return {
    ...NO_TEXT,
    id: randomId(),
    articleId: null,
    baseRevision: null,
    caret: caretAt(0),
    uploads: [],
    publishKey: randomId(),
    unanswered: [],
    published: false,
    updatedAt: Date.now(),
  };
}

export function textOf({ title, body, tags }: DraftText): DraftText {
  return { title, body, tags };
}

export function textOfArticle({ title, body, tags }: Pick<Article, "title" | "body" | "tags">): DraftText {
  return { title, body, tags: tags.join(", ") };
}

export function sameText(one: DraftText, other: DraftText): boolean {
  return one.title === other.title && one.body === other.body && one.tags === other.tags;
}

export function hasText({ title, body, tags }: DraftText): boolean {
  return [title, body, tags].some((field) => /\S/.test(field));
}

export function sizeOf({ title, body, tags }: DraftText): number {
  return title.length + body.length + tags.length;
}

/** The whole text in one piece, for the clipboard. */
export function plainTextOf({ title, body, tags }: DraftText): string {
  return [title, body, tags].filter((field) => field.trim() !== "").join("\n\n");
}

export function withPictureAddresses(selected: SelectedText, uploads: DraftUpload[]): SelectedText {
  const splices = addressSplices(
    selected.text,
    (id) => uploads.find((upload) => upload.id === id)?.picture?.displayUrl,
  );
  return applySplices(selected, splices);
}

/** What the draft would publish, before any check. */
export function articleOf({ title, body, tags, uploads }: Draft): Required<NewArticle> {
  const { text } = withPictureAddresses({ text: body, selection: caretAt(0) }, uploads);
  return { title, body: text, tags: splitTagsField(tags) };
}

/** FNV-1a with the length: enough to recognise one's own text when the server returns it. */
export function fingerprintOf({ title, body, tags }: NewArticle): string {
  const content = JSON.stringify([title, body, tags]);
  let hash = 0x811c9dc5;
  for (let index = 0; index < content.length; index++) hash = Math.imul(hash ^ content.charCodeAt(index), 0x01000193);
  return `${content.length}-${(hash >>> 0).toString(36)}`;
}

/** The key under which the draft was sent as a new article with no answer, if it was. */
export function unansweredKeyOf({ articleId, unanswered, publishKey }: Draft): string | null {
  return articleId === null && unanswered.length > 0 ? publishKey : null;
}
