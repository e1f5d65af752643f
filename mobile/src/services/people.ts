import type { Author, FollowedAuthor, Page, Profile } from "@tenvotes/contract";

import { call, path } from "@/api/http";

export const peopleCalls = {
  profile(username: string): Promise<Profile> {
    return call("GET", path`/users/${username}`);
  },
  suggest(prefix: string, articleId: string): Promise<{ items: Author[] }> {
    return call("GET", "/users", { params: { prefix, articleId } });
  },
  followed(cursor?: string): Promise<Page<FollowedAuthor>> {
    return call("GET", "/home/follows", { params: { cursor } });
  },
  setFollow(authorId: string, following: boolean): Promise<void> {
    return call(following ? "PUT" : "DELETE", path`/follows/${authorId}`);
  },
  muted(cursor?: string): Promise<Page<Author>> {
    return call("GET", "/mutes", { params: { cursor } });
  },
  setMute(userId: string, muted: boolean): Promise<void> {
    return call(muted ? "PUT" : "DELETE", path`/mutes/${userId}`);
  },
};
