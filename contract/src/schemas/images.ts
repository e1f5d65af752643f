import * as z from "zod";

import { idSchema } from "./parts";

export const MEDIA_PATH = "/media/";

export const pictureSchema = z.object({
  id: idSchema,
  width: z.int(),
  height: z.int(),
  bytes: z.int(),
  originalUrl: z.string(),
  displayUrl: z.string(),
  isLarge: z.boolean(),
});
export type Picture = z.infer<typeof pictureSchema>;
