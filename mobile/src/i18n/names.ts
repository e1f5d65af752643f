import type { Author } from "@tenvotes/contract";

import { i18n } from "@/i18n";

export function nameOf(author: Author | null): string {
  return author?.username ?? i18n.t("common.deletedUser");
}
