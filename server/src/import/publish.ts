import { selectArticle } from "../articles/lookup";
import { parseBody } from "../articles/parse-body";
import { insertArticle, type ArticleToInsert } from "../articles/publish";
import type { Db, ImageRow } from "../db/tables";
import { acceptPictures } from "../images/access";
import { deletePictureFiles } from "../images/files";
import { insertImage } from "../images/upload";
import { composeArticle, type Addresses } from "./compose";
import { writeAsAuthor, type Job } from "./job";
import type { Reservation } from "./ledger";
import { moveStaged } from "./pictures/staging";
import type { PictureFile, Pictures } from "./pictures/survey";
import { findImage, takePictures } from "./pictures/take";
import type { Post } from "./posts/post";

export interface Publication extends Pick<Addresses, "linkTo"> {
  post: Post;
  pictures: Pictures<PictureFile>;
  reservation: Reservation;
}

/** An article and its pictures are one transaction, so a kill leaves all of it or none. False if it is there already. */
async function store(
  job: Job,
  article: Omit<ArticleToInsert, "parsed" | "imageIds"> & { id: string },
  staged: ImageRow[],
): Promise<boolean> {
  const { settings, db } = job.context;
  const parsed = await parseBody(article.body);
  try {
    return await writeAsAuthor(job, async (write) => {
      if (await selectArticle.first(write.db, { id: article.id })) return false;
      const images = await notStored(write.db, staged);
      for (const image of images) await insertImage.run(write.db, image);
      await insertArticle(write, { ...article, parsed, imageIds: await acceptPictures(write, parsed.pictureNames) });
      // Last, and under the author's lock: no other run can be showing these files, and only the commit can still fail.
      await moveStaged(settings, images);
      return true;
    });
  } catch (error) {
    for (const image of await notStored(db, staged)) await deletePictureFiles(settings, image);
    throw error;
  }
}

async function notStored(db: Db, images: ImageRow[]): Promise<ImageRow[]> {
  const rows = await Promise.all(images.map(({ id }) => findImage(db, id)));
  return images.filter((_, index) => !rows[index]);
}

export async function publishPost(job: Job, { post, pictures, reservation, linkTo }: Publication): Promise<void> {
  const { addresses, staged } = await takePictures(job, pictures);
  const { article, notes } = composeArticle(post, { pictures: addresses, linkTo });
  const dated = { ...article, id: reservation.articleId, createdAt: reservation.createdAt, editedAt: post.editedAt };
  const isAdded = job.isDryRun || (await store(job, dated, [...staged.values()]));
  if (isAdded) job.report.add(post.path, [...post.notes, ...notes]);
  else job.report.present++;
}
