import { isolateDirection, PRODUCT_NAME, type Language } from "@tenvotes/contract";

import type { MailText } from "../mail/kinds";

interface MailTexts {
  mention(sender: string, title: string): MailText;
  deletedUser: string;
  unsubscribe: string;
}

export const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    mention: (sender, title) => ({
      subject: `${sender} mentioned you in “${isolateDirection(title)}”`,
      lead: `${sender} mentioned you in a comment on “${isolateDirection(title)}”:`,
      action: "Open the comment",
      note: `You get this mail because mention mail is on in your ${PRODUCT_NAME} settings.`,
    }),
    deletedUser: "A deleted user",
    unsubscribe: "Unsubscribe",
  },
  ru: {
    mention: (sender, title) => ({
      subject: `${sender} упоминает вас в обсуждении «${isolateDirection(title)}»`,
      lead: `${sender} упоминает вас в комментарии к статье «${isolateDirection(title)}»:`,
      action: "Открыть комментарий",
      note: `Вы получили это письмо, потому что в настройках ${PRODUCT_NAME} включены письма об упоминаниях.`,
    }),
    deletedUser: "Удалённый пользователь",
    unsubscribe: "Отписаться",
  },
};
