import type { UseMutationResult } from "@tanstack/react-query";

import { dropItem, editArticle, refetchUnder } from "@/api/cache-edits";
import { queryKeys } from "@/api/query-keys";
import { articleCalls } from "@/services/articles";

import { useWrite } from "./use-write";

export async function setFavorite(id: string, favorited: boolean): Promise<void> {
  await articleCalls.setFavorite(id, favorited);
  editArticle(id, () => ({ favorited }));
  if (favorited) refetchUnder(queryKeys.favorites);
  else dropItem(queryKeys.favorites, id);
}

export function useFavorite(id: string): UseMutationResult<unknown, Error, boolean> {
  return useWrite((favorited: boolean) => setFavorite(id, favorited));
}
