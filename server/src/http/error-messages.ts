import { fieldProblemText, type ErrorAnswer, type ErrorCode, type Language } from "@tenvotes/contract";

import type { RequestError } from "../request-error";

const TEXTS: Record<ErrorCode, Record<Language, string>> = {
  invalid: { en: "The request is not valid.", ru: "Некорректный запрос." },
  unauthenticated: { en: "Sign in to continue.", ru: "Войдите, чтобы продолжить." },
  invalid_credentials: { en: "Wrong email or password.", ru: "Неверный адрес или пароль." },
  invalid_link: {
    en: "This link has expired or was already used. Ask for a new one.",
    ru: "Ссылка устарела или уже использована. Запросите новую.",
  },
  banned: { en: "Posting is blocked until {until}.", ru: "Публикация заблокирована до {until}." },
  forbidden: { en: "You are not allowed to do this.", ru: "У вас нет прав на это действие." },
  own_content: { en: "You cannot vote on what you wrote.", ru: "Нельзя голосовать за то, что написали вы." },
  not_found: { en: "This does not exist, or was deleted.", ru: "Не найдено или уже удалено." },
  username_taken: { en: "This username is taken.", ru: "Это имя уже занято." },
  email_taken: { en: "An account with this address already exists.", ru: "Аккаунт с таким адресом уже есть." },
  edit_conflict: {
    en: "The article was changed elsewhere after you began editing.",
    ru: "Пока вы редактировали статью, её изменили в другом месте.",
  },
  already_voted: { en: "Already voted", ru: "Вы уже голосовали" },
  no_votes_left: { en: "No votes left today", ru: "На сегодня голосов не осталось" },
  too_large: {
    en: "This is too large. A picture can have up to 10 MB, 20,000 pixels a side and 64 megapixels, or fewer in some formats.",
    ru: "Слишком большой размер. Изображение может быть до 10 МБ, 20 000 пикселей по стороне и 64 мегапикселей, а в некоторых форматах — меньше.",
  },
  unsupported_image: {
    en: "This file is not a JPEG, PNG or WebP picture, or it is damaged.",
    ru: "Этот файл — не изображение JPEG, PNG или WebP, либо он повреждён.",
  },
  username_required: {
    en: "Choose a username to finish signing up.",
    ru: "Выберите имя, чтобы завершить регистрацию.",
  },
  idempotency_mismatch: {
    en: "This was already sent with different content.",
    ru: "Это уже было отправлено с другим содержимым.",
  },
  rate_limited: { en: "Too soon. Try again in {wait}.", ru: "Слишком часто. Повторите через {wait}." },
  internal: { en: "Something went wrong on the server.", ru: "На сервере произошла ошибка." },
  unavailable: {
    en: "The server cannot do this right now. Try again later.",
    ru: "Сейчас сервер не может это выполнить. Попробуйте позже.",
  },
};

const UNITS = { en: ["s", "min", "h"], ru: ["с", "мин", "ч"] } satisfies Record<Language, string[]>;

function waitText(seconds: number, language: Language): string {
  const unit = [90, 90 * 60, Infinity].findIndex((longest) => seconds <= longest);
  return `${Math.ceil(seconds / 60 ** unit)} ${UNITS[language][unit]}`;
}

export function errorAnswerOf({ code, details }: RequestError, language: Language): ErrorAnswer {
  const { fields: problems = {}, ...extras } = details;
  const fields = Object.entries(problems).map(
    ([name, problem]) => [name, fieldProblemText(problem, language)] as const,
  );
  if (fields[0]) return { code, message: fields[0][1], fields: Object.fromEntries(fields) };

  const message = TEXTS[code][language]
    .replace("{until}", () => `${extras.bannedUntil?.slice(0, 16).replace("T", " ")} UTC`)
    .replace("{wait}", () => waitText(extras.retryAfterSeconds ?? 1, language));
  return { code, message, ...extras };
}
