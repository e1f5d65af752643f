import { differenceInDays } from "date-fns/differenceInDays";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enGB } from "date-fns/locale/en-GB";
import { ru } from "date-fns/locale/ru";

import { currentLanguage, i18n } from "@/i18n";

type Moment = string | number;

const LOCALES = { en: enGB, ru };
const MINUTE_MS = 60_000;

function formatted(moment: Moment, pattern: string): string {
  return format(moment, pattern, { locale: LOCALES[currentLanguage()] });
}

export function dateText(moment: Moment): string {
  return formatted(moment, "d MMM yyyy");
}

export function clockText(moment: Moment): string {
  return formatted(moment, "HH:mm");
}

export function dateAndClockText(moment: Moment): string {
  return formatted(moment, "d MMM, HH:mm");
}

/** "5 minutes ago" within a week, then the date. A moment ahead of the device's clock is "just now". */
export function ageText(moment: Moment): string {
  const now = Date.now();
  if (now - new Date(moment).getTime() < MINUTE_MS) return i18n.t("common.justNow");
  if (differenceInDays(now, moment) >= 7) return dateText(moment);
  return formatDistanceStrict(moment, now, {
    locale: LOCALES[currentLanguage()],
    addSuffix: true,
    roundingMethod: "floor",
  });
}

/** 425 seconds are "7:05". */
export function countdownText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
