export const home = {
  guest: "Войдите, чтобы подписываться на авторов и видеть упоминания.",
  emptyTitle: "Подпишитесь на авторов, и они появятся здесь",
  empty: "Их новые статьи будут ждать вас в том порядке, в каком написаны.",
  unread_one: "{{count}} новая",
  unread_few: "{{count}} новые",
  unread_many: "{{count}} новых",
  unread_other: "{{count}} новые",
  latest: "Последняя: {{age}}",
  nothingYet: "Статей пока нет",
};
