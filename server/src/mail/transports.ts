import { rename, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { SendMailOptions, Transporter } from "nodemailer";

import { mailDir, makeFolder } from "../data-dir";
import type { Settings } from "../settings";
import { SECOND } from "../time";

export interface MailMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  unsubscribeUrl?: string;
}

/** Resolves once the mail has been accepted. */
export type MailTransport = (mail: MailMessage) => Promise<void>;

function messageOf(
  { mailFrom, publicUrl }: Settings,
  { id, to, subject, text, html, unsubscribeUrl }: MailMessage,
): SendMailOptions {
  return {
    from: mailFrom,
    to: { name: "", address: to },
    subject,
    text,
    html,
    // The same on every try, so that a mailbox can drop the copy sent after a crash.
    messageId: `<${id}@${new URL(publicUrl).hostname}>`,
    headers: {
      "Auto-Submitted": "auto-generated",
      ...(unsubscribeUrl && {
        "List-Unsubscribe": { prepared: true, value: `<${unsubscribeUrl}>` },
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
      }),
    },
  };
}

export function smtpTransport(settings: Settings): MailTransport {
  // nodemailer's own time-outs run to ten minutes.
  const options = {
    url: settings.smtpUrl,
    connectionTimeout: 15 * SECOND,
    greetingTimeout: 15 * SECOND,
    socketTimeout: 60 * SECOND,
  };
  let smtp: Transporter | undefined;
  return async (mail) => {
    // Loaded by the first mail, which spares every start its time and memory.
    const { createTransport } = await import("nodemailer");
    smtp ??= createTransport(options);
    await smtp.sendMail(messageOf(settings, mail));
  };
}

/** Writes each mail as an .eml file, for a server with no mail server. */
export function folderTransport(settings: Settings, onWritten: (path: string) => void): MailTransport {
  return async (mail) => {
    const { createTransport } = await import("nodemailer");
    const composer = createTransport({ streamTransport: true, buffer: true, newline: "windows" });
    const { message } = await composer.sendMail(messageOf(settings, mail));
    const path = join(mailDir(settings), `${mail.id}.eml`);
    await makeFolder(mailDir(settings));
    // Renamed into place, so that whoever watches the folder never reads half a mail.
    await writeFile(`${path}.part`, message, { flush: true });
    await rename(`${path}.part`, path);
    onWritten(path);
  };
}
