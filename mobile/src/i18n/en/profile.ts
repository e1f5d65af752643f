export const profile = {
  guest: "Sign in to get your monster and publish articles.",
  followers_one: "follower",
  followers_other: "followers",
  joined: "joined",
  follow: "Follow",
  unfollow: "Unfollow",
  drafts: "Drafts",
  articles: "Articles",
  emptyTitle: "No articles yet",
  emptyOwn: "What you publish appears here.",
  emptyOther: "Follow {{name}} to see their first one on Home.",
};
