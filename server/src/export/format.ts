import { MEDIA_PATH } from "@tenvotes/contract";
import { rewriteLinks } from "@tenvotes/contract/tidy";
import { dump } from "js-yaml";
import * as z from "zod";

/** An article's front matter. Its `tenvotes` key marks an export, wherever the file is moved. Values are read as text. */
export const exportedSchema = z.object({
  title: z.string(),
  date: z.iso.datetime(),
  updated: z.iso.datetime().optional(),
  tags: z.array(z.string()),
  tenvotes: z.object({
    format: z.literal("1"),
    id: z.string(),
    /** Whether the text names pictures by their files, or still by their addresses on the server. */
    pictureLinks: z.enum(["files", "addresses"]),
    /** `bytes` and `digest` are those of the upload, which decided whether the picture is large. */
    pictures: z.array(
      z.object({
        file: z.string().regex(/^[\da-f]{32}(?:-original)?\.[a-z]+$/),
        bytes: z.coerce.number().pipe(z.int32().nonnegative()),
        digest: z.string().optional(),
      }),
    ),
  }),
});

export type Exported = z.infer<typeof exportedSchema>;

export function writeArticleFile(fields: Exported, body: string): string {
  return `---\n${dump(fields, { forceQuotes: true, quotingType: '"', lineWidth: -1, skipInvalid: true })}---\n${body}`;
}

function renameLinks(body: string, names: [from: string, to: string][]): string {
  const renamed = new Map(names);
  return renamed.size === 0 ? body : rewriteLinks(body, ({ destination }) => renamed.get(destination));
}

export function addressesToFiles(body: string, files: string[]): string {
  return renameLinks(
    body,
    files.map((file) => [MEDIA_PATH + file, file]),
  );
}

export function filesToAddresses(body: string, files: string[]): string {
  return renameLinks(
    body,
    files.map((file) => [file, MEDIA_PATH + file]),
  );
}
