export const home = {
  guest: "Sign in to follow authors and see who mentions you.",
  emptyTitle: "Follow authors to see them here",
  empty: "Their new articles wait for you in the order they were written.",
  unread_one: "{{count}} unread",
  unread_other: "{{count}} unread",
  latest: "Latest: {{age}}",
  nothingYet: "No articles yet",
  newComments_one: "{{count}} new comment",
  newComments_other: "{{count}} new comments",
  moreCommented: "More articles with new comments",
};
