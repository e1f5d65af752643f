import type { Comment } from "@tenvotes/contract";

import { observable } from "@/utils/observable";

/** The comments of one article that the signed-in reader has just had on the screen, oldest first. */
export const seenComments = observable<Comment[]>([]);
