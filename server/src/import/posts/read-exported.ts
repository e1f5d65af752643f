import { fieldValues, type FrontMatter } from "@tenvotes/contract/tidy";

import { exportedSchema, filesToAddresses } from "../../export/format";
import { Skip } from "../skip";
import { traitsOfExported } from "../traits";
import type { Post } from "./post";

export function isExported(frontMatter: FrontMatter): boolean {
  return fieldValues(frontMatter, "tenvotes.format").length > 0;
}

/** An article of an export, with its text as the other community stored it. */
export function readExported(path: string, frontMatter: FrontMatter, body: string): Post {
  const { data, error } = exportedSchema.safeParse(frontMatter.status === "read" && frontMatter.fields);
  if (!data) throw new Skip(`its "${error.issues[0]?.path.join(".")}" is not as this release's exports have it`);
  const { title, tags, date, updated, tenvotes: exported } = data;
  const files = exported.pictureLinks === "files" ? exported.pictures.map(({ file }) => file) : [];
  return {
    path,
    frontMatter,
    title,
    body: filesToAddresses(body, files),
    tags,
    createdAt: Date.parse(date),
    editedAt: updated ? Date.parse(updated) : null,
    traits: traitsOfExported(exported.id),
    notes: [],
    exported,
  };
}
