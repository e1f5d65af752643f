import { hash } from "node:crypto";

import type { Db, ImageRow } from "../../db/tables";
import { refuseIfBarred } from "../../images/barred";
import { inspectUpload } from "../../images/inspect";
import { imageIdIn, pictureOf } from "../../images/names";
import { preparePicture } from "../../images/upload";
import type { Job } from "../job";
import { skipReason } from "../skip";
import { stagePicture } from "./staging";
import { readPicture, type PictureFile, type Pictures } from "./survey";

export interface TakenPictures {
  addresses: Pictures<{ address: string }>;
  /** Those that have no row yet. Their files are staged, except in a dry run. */
  staged: Map<string, ImageRow>;
}

export function findImage(db: Db, id: string): Promise<ImageRow | undefined> {
  return db.selectFrom("images").selectAll().where("id", "=", id).executeTakeFirst();
}

/**
 * The same in every run, so a picture is stored once however many posts show it. An export's picture keeps its id
 * unless someone else here has it, and so its address in the text stays as it was.
 */
async function idFor({ context, userId }: Job, { identity, first }: PictureFile): Promise<string> {
  const ownerId = first && ((await findImage(context.db, identity))?.owner_id ?? userId);
  return ownerId === userId ? identity : imageIdIn(hash("sha256", `${userId} ${identity}`));
}

async function takePicture(job: Job, file: PictureFile, staged: Map<string, ImageRow>): Promise<ImageRow> {
  const { context, userId } = job;
  const id = await idFor(job, file);
  const known = staged.get(id) ?? (await findImage(context.db, id));
  if (known?.digest) await refuseIfBarred(context.db, known.digest);
  if (known) return known;

  const upload = await inspectUpload(context.db, () => readPicture(job, file), file.first);
  const prepared = await preparePicture(context, userId, upload);
  const image = { ...prepared.image, id };
  if (!job.isDryRun) await stagePicture(context.settings, image, prepared.picture);
  staged.set(id, image);
  return image;
}

export async function takePictures(job: Job, files: Pictures<PictureFile>): Promise<TakenPictures> {
  const taken: TakenPictures = { addresses: new Map(), staged: new Map() };
  for (const [key, file] of files) {
    if ("refusal" in file) {
      taken.addresses.set(key, file);
      continue;
    }
    try {
      const { originalUrl, displayUrl } = pictureOf(await takePicture(job, file, taken.staged));
      taken.addresses.set(key, { address: file.isOriginal ? originalUrl : displayUrl });
    } catch (error) {
      taken.addresses.set(key, { refusal: skipReason(error) });
    }
  }
  return taken;
}
