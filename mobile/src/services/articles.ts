import type {
  Article,
  ArticleEdit,
  ArticleTally,
  Card,
  Favorite,
  FeedQuery,
  NewArticle,
  Page,
  VoteValue,
} from "@tenvotes/contract";

import { call, path } from "@/api/http";

export type FeedFilter = Omit<FeedQuery, "cursor">;

export const articleCalls = {
  feed(filter: FeedFilter, cursor?: string): Promise<Page<Card>> {
    return call("GET", "/articles", { params: { ...filter, cursor } });
  },
  read(id: string): Promise<Article> {
    return call("GET", path`/articles/${id}`);
  },
  publish(data: NewArticle, idempotencyKey: string): Promise<Article> {
    return call("POST", "/articles", { data, idempotencyKey });
  },
  edit(id: string, data: ArticleEdit): Promise<Article> {
    return call("PATCH", path`/articles/${id}`, { data });
  },
  delete(id: string): Promise<void> {
    return call("DELETE", path`/articles/${id}`);
  },
  markRead(id: string): Promise<void> {
    return call("POST", path`/articles/${id}/read`);
  },
  vote(id: string, value: VoteValue, idempotencyKey: string): Promise<ArticleTally> {
    return call("POST", path`/articles/${id}/vote`, { data: { value }, idempotencyKey });
  },
  favorites(cursor?: string): Promise<Page<Favorite>> {
    return call("GET", "/favorites", { params: { cursor } });
  },
  setFavorite(id: string, favorited: boolean, place?: string): Promise<void> {
    return call(favorited ? "PUT" : "DELETE", path`/favorites/${id}`, { params: { place } });
  },
};
