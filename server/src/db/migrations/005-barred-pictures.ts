import type { SchemaWords } from "../engine";

// A table of its own, because a picture's row leaves with its owner's account.
export function barredPictures({ key, clustered }: SchemaWords): string {
  return `
    alter table images add column digest ${key};

    create table barred_pictures (
      digest ${key} primary key
    ) ${clustered};
  `;
}
