import type { InfiniteData, QueryKey } from "@tanstack/react-query";

import { articleKeys, cardListsKey } from "./articles";
import { commentedArticlesKey } from "./commented-articles";
import { followsKey } from "./follows";
import { meKey } from "./me";
import { notificationsKey } from "./notifications";
import { slicePages } from "./page-edits";
import { profileKeys } from "./profiles";
import { isSearchKey } from "./search";
import { openingPages, threadKeys } from "./threads";
import { unreadMentionsKey } from "./unread-mentions";

const STORED_PAGES = 2;

function whole(data: unknown): unknown {
  return data;
}

function firstPages(list: InfiniteData<unknown>): unknown {
  return slicePages(list, 0, STORED_PAGES);
}

/** What can be read offline and after a restart, by the first part of its key. */
const STORED: [QueryKey, (data: never, queryKey: QueryKey) => unknown][] = [
  [meKey, whole],
  [articleKeys.all, whole],
  [profileKeys.all, whole],
  [unreadMentionsKey, whole],
  // Each pause in typing is a search, and those would push out the articles that were read.
  [cardListsKey, (list, queryKey) => (isSearchKey(queryKey) ? undefined : firstPages(list))],
  [followsKey, firstPages],
  [commentedArticlesKey, firstPages],
  [notificationsKey, firstPages],
  [threadKeys.all, (window, queryKey) => openingPages(window, queryKey, STORED_PAGES)],
];

/** Undefined where nothing is stored. */
export function offlinePart(queryKey: QueryKey, data: unknown): unknown {
  return STORED.find(([[noun]]) => noun === queryKey[0])?.[1](data as never, queryKey);
}
