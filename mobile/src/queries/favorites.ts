import type { QueryClient } from "@tanstack/react-query";
import type { Favorite } from "@tenvotes/contract";

import { articleCalls } from "@/services/articles";

import { invalidate, toastError, useAction, useWrite, type Action, type Write } from "./actions";
import { editArticle, cardListsKey } from "./articles";
import { useCardList } from "./feeds";
import { dropItem } from "./page-edits";
import type { Pages } from "./pages";

const FAVORITES = "favorites";
const favoritesKey = [...cardListsKey, FAVORITES];

export function useFavorites(): Pages<Favorite> {
  return useCardList([FAVORITES], articleCalls.favorites);
}

async function setFavorite(client: QueryClient, id: string, favorited: boolean, place?: string): Promise<void> {
  await articleCalls.setFavorite(id, favorited, place);
  editArticle(client, id, () => ({ favorited }));
  if (favorited) invalidate(client, favoritesKey);
  else dropItem(client, favoritesKey, id);
}

export function useSetFavorite(id: string): Write<boolean> {
  return useWrite((client, favorited) => setFavorite(client, id, favorited), toastError);
}

/** Removing gives the action that puts the favorite back in its place. */
export function useRemoveFavorite(): Action<Favorite, Action> {
  const restore = useAction((client, { id, place }: Favorite) => setFavorite(client, id, true, place));
  return useAction(async (client, favorite) => {
    await setFavorite(client, favorite.id, false);
    return () => restore(favorite);
  });
}
