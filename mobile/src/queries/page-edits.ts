import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";
import type { Page } from "@tenvotes/contract";

import { editData } from "./actions";

/** Rewrites the items of every cached page of every list under a key. */
export function editItems<Item>(client: QueryClient, queryKey: QueryKey, edit: (items: Item[]) => Item[]): void {
  editData<InfiniteData<Page<Item>>>(client, queryKey, (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: edit(page.items) })),
  }));
}

export function editItem<Item extends { id: string }>(
  client: QueryClient,
  queryKey: QueryKey,
  id: string,
  change: (item: Item) => Partial<Item>,
): void {
  editItems<Item>(client, queryKey, (items) =>
    items.map((item) => (item.id === id ? { ...item, ...change(item) } : item)),
  );
}

export function dropItem(client: QueryClient, queryKey: QueryKey, id: string): void {
  editItems<{ id: string }>(client, queryKey, (items) => items.filter((item) => item.id !== id));
}

export function slicePages<List extends InfiniteData<unknown>>(list: List, start: number, end: number): List {
  return { ...list, pages: list.pages.slice(start, end), pageParams: list.pageParams.slice(start, end) };
}
