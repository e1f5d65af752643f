import { MEDIA_PATH } from "@tenvotes/contract";

import { newId } from "../db/ids";
import { newImageId } from "../images/names";
import { composeArticle } from "./compose";
import type { Job } from "./job";
import type { LinkRewriter } from "./links/link-rewriter";
import { surveyPictures, type PictureFile, type Pictures } from "./pictures/survey";
import type { Post } from "./posts/post";

// Addresses of the real length, for measuring a text before the real ones exist.
const SAMPLE_PICTURE = { address: `${MEDIA_PATH}${newImageId()}.jpg` };
const SAMPLE_ID = newId(0);

/** Throws `Skip` for a post past a limit. That is settled before any is published, so that no link leads to it. */
export async function checkPost(job: Job, post: Post, rewriteLink: LinkRewriter): Promise<Pictures<PictureFile>> {
  const files = await surveyPictures(job, post);
  const pictures = new Map([...files].map(([key, file]) => [key, "refusal" in file ? file : SAMPLE_PICTURE]));
  composeArticle(post, { pictures, linkTo: (destination) => rewriteLink(post, destination, () => SAMPLE_ID) });
  return files;
}
