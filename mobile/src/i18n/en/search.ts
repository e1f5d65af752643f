export const search = {
  title: "Search",
  hint: "Articles, people, tags",
  clear: "Clear",
  popularTags: "Most used tags",
  noTags: "No article has a tag yet. Type a word to search the articles' text.",
  peopleAndTags: "People and tags",
  emptyTitle: "No articles found",
  empty: "An article must have every word, in any form. Finish the last word, or try fewer.",
  addTag: "Add #{{tag}}",
};
