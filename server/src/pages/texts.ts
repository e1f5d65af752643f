import type { Card, Language } from "@tenvotes/contract";

const en = {
  about: "Articles by the community, where everyone has ten votes a day.",
  aboutPerson: (name: string) => `Articles by ${name}.`,
  aboutTag: (tag: string) => `Articles tagged #${tag}.`,
  article: "Article",
  articles: "Articles",
  back: "Back",
  backToText: "Back to the text",
  comments: "Comments",
  commentsInApp: "Comments and voting need JavaScript.",
  deletedUser: "deleted user",
  edited: "edited",
  empty: "No articles here yet",
  feed: "Atom feed",
  follow: "Follow",
  followers: { one: "follower", other: "followers" } as Record<string, string>,
  footnote: "Footnote",
  inColour: "Tap for colour",
  joined: "joined",
  notFound: "Not found",
  notFoundHint: "It was deleted, or the address is wrong.",
  older: "Older articles",
  earlier: "Earlier articles",
  minutes: "min read",
  search: "Search",
  more: "More articles",
  picture: "Picture",
  profile: "Profile",
  sections: "Sections",
  signIn: "Sign in",
  tally: ({ plus, minus, commentCount }: Card) => `Pluses: ${plus}, minuses: ${minus}, comments: ${commentCount}`,
  tooComplex: "This part is too complex to format, so it is shown as typed.",
  toSections: "Browse sections",
};

const ru: typeof en = {
  about: "Статьи сообщества, где у каждого десять голосов в день.",
  aboutPerson: (name) => `Статьи пользователя ${name}.`,
  aboutTag: (tag) => `Статьи с тегом #${tag}.`,
  article: "Статья",
  articles: "Статьи",
  back: "Назад",
  backToText: "Вернуться к тексту",
  comments: "Комментарии",
  commentsInApp: "Для комментариев и голосования нужен JavaScript.",
  deletedUser: "удалённый пользователь",
  edited: "изменено",
  empty: "Здесь пока нет статей",
  feed: "Лента Atom",
  follow: "Подписаться",
  followers: { one: "подписчик", few: "подписчика", many: "подписчиков" },
  footnote: "Сноска",
  inColour: "Открыть в цвете",
  joined: "дата регистрации",
  notFound: "Не найдено",
  notFoundHint: "Это удалили, или адрес неверный.",
  older: "Статьи постарше",
  earlier: "Более ранние статьи",
  minutes: "мин чтения",
  search: "Поиск",
  more: "Ещё статьи",
  picture: "Изображение",
  profile: "Профиль",
  sections: "Разделы",
  signIn: "Войти",
  tally: ({ plus, minus, commentCount }) => `Плюсов: ${plus}, минусов: ${minus}, комментариев: ${commentCount}`,
  tooComplex: "Эта часть слишком сложна для оформления и показана как есть.",
  toSections: "Открыть разделы",
};

export const TEXTS: Record<Language, typeof en> = { en, ru };

const dateFormats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** In UTC, since a page is the same for every viewer. */
export function dateText(time: string, language: Language): string {
  dateFormats[language] ??= new Intl.DateTimeFormat(`${language}-GB`, { dateStyle: "medium", timeZone: "UTC" });
  return dateFormats[language].format(new Date(time)).replace(/\sг\.$/, "");
}

/** Russian is full of Latin names and terms, while English has next to no Cyrillic. */
const LEAST_CYRILLIC_SHARE = 0.25;

/** Which of our languages a text is nearer to. */
export function languageOfText(text: string): Language {
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0;
  return count(/\p{Script=Cyrillic}/gu) > LEAST_CYRILLIC_SHARE * count(/\p{L}/gu) ? "ru" : "en";
}
