import { LIMITS } from "./limits";
import type { Language } from "./product";

/** What can be wrong with one field. Schemas report the key; forms and the server show its text. */
const FIELD_PROBLEMS = {
  required: { en: "Fill this in.", ru: "Заполните это поле." },
  not_valid: { en: "This value is not valid.", ru: "Недопустимое значение." },
  too_long: { en: "This value is too long.", ru: "Слишком длинное значение." },
  unknown_field: { en: "This field is not known.", ru: "Неизвестное поле." },
  is_oneself: { en: "Choose someone other than yourself.", ru: "Выберите кого-нибудь, кроме себя." },
  has_nul: {
    en: "The text contains a NUL character. Remove it.",
    ru: "В тексте есть символ NUL. Удалите его.",
  },
  address_form: {
    en: "Enter an address like name@example.org.",
    ru: "Введите адрес вида name@example.org.",
  },
  username_length: {
    en: `Use ${LIMITS.usernameMin} to ${LIMITS.usernameMax} characters.`,
    ru: `Нужно от ${LIMITS.usernameMin} до ${LIMITS.usernameMax} символов.`,
  },
  username_characters: {
    en: "Use only Latin letters, digits and underscores.",
    ru: "Только латинские буквы, цифры и подчёркивание.",
  },
  password_length: {
    en: `Use ${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters.`,
    ru: `Нужно от ${LIMITS.passwordMin} до ${LIMITS.passwordMax} символов.`,
  },
  current_password_empty: { en: "Enter your current password.", ru: "Введите текущий пароль." },
  current_password_wrong: { en: "This is not your current password.", ru: "Текущий пароль указан неверно." },
  password_needs_link: {
    en: "A first password can be set only in the 10 minutes after a sign-in link is used. Ask for a new link.",
    ru: "Первый пароль можно задать только в течение 10 минут после входа по ссылке. Запросите новую ссылку.",
  },
  title_empty: { en: "Give the article a title.", ru: "Дайте статье заголовок." },
  title_long: {
    en: `A title can have at most ${LIMITS.title} characters.`,
    ru: `В заголовке может быть не больше ${LIMITS.title} символов.`,
  },
  body_empty: { en: "Write the article's text.", ru: "Напишите текст статьи." },
  body_long: {
    en: `An article can have at most ${LIMITS.body.toLocaleString("en")} characters.`,
    ru: `В статье может быть не больше ${LIMITS.body.toLocaleString("ru")} символов.`,
  },
  tags_many: {
    en: `Use at most ${LIMITS.tags} tags.`,
    ru: `Можно указать не больше ${LIMITS.tags} тегов.`,
  },
  tag_length: {
    en: `A tag has ${LIMITS.tagMin} to ${LIMITS.tagMax} characters.`,
    ru: `В теге должно быть от ${LIMITS.tagMin} до ${LIMITS.tagMax} символов.`,
  },
  tag_characters: {
    en: "A tag is made of letters, digits and - _ . + #, with at least one letter or digit.",
    ru: "В теге допустимы буквы, цифры и знаки - _ . + #; нужна хотя бы одна буква или цифра.",
  },
  pictures_many: {
    en: `An article can show at most ${LIMITS.picturesPerArticle} pictures.`,
    ru: `В статье может быть не больше ${LIMITS.picturesPerArticle} изображений.`,
  },
  picture_not_own: {
    en: "A picture in the text is not one of your uploads, or was removed.",
    ru: "Одно из изображений в тексте загружено не вами или удалено.",
  },
  picture_removed: {
    en: "A moderator removed this picture, so it cannot be uploaded again.",
    ru: "Это изображение удалил модератор, и загрузить его снова нельзя.",
  },
  comment_empty: { en: "Write a comment first.", ru: "Сначала напишите комментарий." },
  comment_long: {
    en: `A comment can have at most ${LIMITS.comment.toLocaleString("en")} characters.`,
    ru: `В комментарии может быть не больше ${LIMITS.comment.toLocaleString("ru")} символов.`,
  },
  mentions_many: {
    en: `A comment can mention at most ${LIMITS.mentionsPerComment} people.`,
    ru: `В комментарии можно упомянуть не больше ${LIMITS.mentionsPerComment} человек.`,
  },
  reason_empty: { en: "Say what is wrong.", ru: "Опишите, что не так." },
  reason_long: {
    en: `A reason can have at most ${LIMITS.reportReason} characters.`,
    ru: `В причине может быть не больше ${LIMITS.reportReason} символов.`,
  },
} satisfies Record<string, Record<Language, string>>;

export type FieldProblem = keyof typeof FIELD_PROBLEMS;

export function isFieldProblem(key: string): key is FieldProblem {
  return Object.hasOwn(FIELD_PROBLEMS, key);
}

export function fieldProblemText(problem: FieldProblem, language: Language): string {
  return FIELD_PROBLEMS[problem][language];
}
