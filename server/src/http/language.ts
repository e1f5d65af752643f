import { LANGUAGES, type Language } from "@tenvotes/contract";
import type { FastifyRequest } from "fastify";

const MOST_RANGES = 50;

/** The one of our languages that `Accept-Language` weighs highest; English if it names neither. */
export function languageOf(request: FastifyRequest): Language {
  let best = { language: "en" as Language, weight: 0 };
  for (const range of (request.headers["accept-language"] ?? "").toLowerCase().split(",", MOST_RANGES)) {
    const [tag = "", quality = "q=1"] = range.split(";").map((part) => part.trim());
    const language = LANGUAGES.find((known) => known === tag.split("-")[0]);
    const weight = Number(quality.slice("q=".length));
    if (language && weight > best.weight) best = { language, weight };
  }
  return best.language;
}
