import * as z from "zod";

import { cardSchema } from "./articles";
import { idSchema, problem, queryValue } from "./parts";

export const favoriteSchema = cardSchema.extend({ place: idSchema.describe("Its place in the list") });
export type Favorite = z.infer<typeof favoriteSchema>;

export const favoriteQuerySchema = z.object({
  place: queryValue(idSchema.regex(/^[\w-]{1,64}$/, problem("not_valid"))).describe(
    "The place that it had, to undo a removal",
  ),
});
