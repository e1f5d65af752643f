import type {
  Comment,
  CommentedArticle,
  CommentTally,
  NewComment,
  Page,
  ThreadPage,
  ThreadQuery,
} from "@tenvotes/contract";

import { call, path } from "@/api/http";

export const commentCalls = {
  thread(articleId: string, params: ThreadQuery): Promise<ThreadPage> {
    return call("GET", path`/articles/${articleId}/comments`, { params });
  },
  send(data: NewComment, idempotencyKey: string): Promise<Comment> {
    return call("POST", "/comments", { data, idempotencyKey });
  },
  voteUp(id: string, idempotencyKey: string): Promise<CommentTally> {
    return call("POST", path`/comments/${id}/vote`, { data: { value: 1 }, idempotencyKey });
  },
  commentedArticles(cursor?: string): Promise<Page<CommentedArticle>> {
    return call("GET", "/home/comments", { params: { cursor } });
  },
  markSeen(articleId: string, commentId: string): Promise<void> {
    return call("POST", path`/articles/${articleId}/comments/seen`, { data: { commentId } });
  },
  delete(id: string): Promise<void> {
    return call("DELETE", path`/comments/${id}`);
  },
};
