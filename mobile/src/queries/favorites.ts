import type { QueryClient } from "@tanstack/react-query";
import type { Card } from "@tenvotes/contract";

import { articleCalls } from "@/services/articles";

import { invalidate, toastError, useAction, useWrite, type Action, type Write } from "./actions";
import { editArticle } from "./articles";
import { cardListsKey } from "./feeds";
import { dropItem } from "./page-edits";
import { idOf, usePages, type Pages } from "./pages";

const favoritesKey = [...cardListsKey, "favorites"];

export function useFavorites(): Pages<Card> {
  return usePages(favoritesKey, articleCalls.favorites, idOf);
}

async function setFavorite(client: QueryClient, id: string, favorited: boolean): Promise<void> {
  await articleCalls.setFavorite(id, favorited);
  editArticle(client, id, () => ({ favorited }));
  if (favorited) invalidate(client, favoritesKey);
  else dropItem(client, favoritesKey, id);
}

export function useSetFavorite(id: string): Write<boolean> {
  return useWrite((client, favorited) => setFavorite(client, id, favorited), toastError);
}

/** Removing gives the action that undoes it. */
export function useRemoveFavorite(): Action<string, Action> {
  const restore = useAction((client, id: string) => setFavorite(client, id, true));
  return useAction(async (client, id) => {
    await setFavorite(client, id, false);
    return () => restore(id);
  });
}
