import { firstIdAt, newId } from "../db/ids";
import type { Db, Tables } from "../db/tables";
import { writeAsAuthor, type Job } from "./job";
import type { Post } from "./posts/post";
import { matchByTraits } from "./traits";

/** A post's place in the community. It is reserved before any post is published, so that links can lead forward. */
export interface Reservation {
  articleId: string;
  createdAt: number;
  traits: string[];
  /** Null until the article is published. */
  status: Tables["articles"]["status"] | null;
}

/** Small enough to keep a server's writes waiting for only a few milliseconds. */
const BATCH_ROWS = 500;

async function readLedger(db: Db, userId: string): Promise<Reservation[]> {
  const rows = await db
    .selectFrom("imported_posts")
    .leftJoin("articles", "articles.id", "imported_posts.article_id")
    .where("user_id", "=", userId)
    .select(["article_id as articleId", "imported_posts.created_at as createdAt", "traits", "status"])
    .orderBy("article_id")
    .execute();
  return rows.map((row) => ({ ...row, traits: row.traits.split(" ") }));
}

/** An export's article keeps its id if that is free, or is the author's own: then it is here already, or was. */
async function newReservation(db: Db, userId: string, { exported, createdAt, traits }: Post): Promise<Reservation> {
  const fresh = { articleId: newId(createdAt), createdAt, traits, status: null };
  if (!exported || !new RegExp(`^${firstIdAt(createdAt)}[\\da-z]{11}$`).test(exported.id)) return fresh;
  const article = await db.selectFrom("articles").selectAll().where("id", "=", exported.id).executeTakeFirst();
  if (article)
    return article.author_id === userId ? { ...fresh, articleId: article.id, status: article.status } : fresh;
  const reserved = db.selectFrom("imported_posts").select("user_id").where("article_id", "=", exported.id);
  return (await reserved.executeTakeFirst()) ? fresh : { ...fresh, articleId: exported.id };
}

/** False if another run has written meanwhile, and the posts have to be matched again. */
function record(job: Job, batch: Reservation[], expected: number): Promise<boolean> {
  return writeAsAuthor(job, async ({ db, user }) => {
    const own = db.selectFrom("imported_posts").where("user_id", "=", user.id);
    const counted = await own.select((eb) => eb.fn.countAll<number>().as("count")).executeTakeFirst();
    if (counted?.count !== expected) return false;
    const rows = batch.map(({ articleId, createdAt, traits }) => ({
      article_id: articleId,
      user_id: user.id,
      created_at: createdAt,
      traits: traits.join(" "),
    }));
    await db.insertInto("imported_posts").values(rows).execute();
    return true;
  });
}

/** Gives each post the reservation of an earlier run, or a new one. A dry run's new ones are not recorded. */
export async function reserve(job: Job, posts: Post[]): Promise<Map<Post, Reservation>> {
  const { db } = job.context;
  const ledger = await readLedger(db, job.userId);
  const reservations = matchByTraits(posts, ledger);
  const added: Reservation[] = [];
  for (const post of posts.filter((one) => !reservations.has(one))) {
    const reservation = await newReservation(db, job.userId, post);
    reservations.set(post, reservation);
    if (reservation.status === null) added.push(reservation);
  }
  for (let done = 0; done < added.length && !job.isDryRun; done += BATCH_ROWS) {
    if (!(await record(job, added.slice(done, done + BATCH_ROWS), ledger.length + done))) return reserve(job, posts);
  }
  return reservations;
}
