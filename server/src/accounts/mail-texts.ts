import { PRODUCT_NAME, type Language } from "@tenvotes/contract";

import type { MailText } from "../mail/kinds";

interface MailTexts {
  link: MailText;
  verify(username: string): MailText;
}

export const MAIL_TEXTS: Record<Language, MailTexts> = {
  en: {
    link: {
      subject: `Your sign-in link for ${PRODUCT_NAME}`,
      lead: `Open this link to sign in to ${PRODUCT_NAME}. It works once, for 10 minutes.`,
      action: "Sign in",
      note: "If you did not ask for it, you can ignore this mail.",
    },
    verify: (username) => ({
      subject: `Confirm your address for ${PRODUCT_NAME}`,
      lead: `Confirm that mentions of ${username} on ${PRODUCT_NAME} may be sent to this address. The link works for 24 hours.`,
      action: "Confirm the address",
      note: "If that is not you, ignore this mail and no mentions will be sent.",
    }),
  },
  ru: {
    link: {
      subject: `Ссылка для входа в ${PRODUCT_NAME}`,
      lead: `Откройте ссылку, чтобы войти в ${PRODUCT_NAME}. Она сработает один раз и действует 10 минут.`,
      action: "Войти",
      note: "Если вы её не запрашивали, просто не обращайте внимания на это письмо.",
    },
    verify: (username) => ({
      subject: `Подтвердите адрес для ${PRODUCT_NAME}`,
      lead: `Подтвердите, что упоминания ${username} в ${PRODUCT_NAME} можно присылать на этот адрес. Ссылка действует 24 часа.`,
      action: "Подтвердить адрес",
      note: "Если это не вы, ничего не делайте: упоминания приходить не будут.",
    }),
  },
};
