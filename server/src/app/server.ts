import type { FastifyInstance } from "fastify";

import { linkMail, verificationMail } from "../accounts/mail";
import type { Context } from "../context";
import { prepareDataDir } from "../data-dir";
import { openDatabase } from "../db/open";
import { startMailSender, type MailSender } from "../mail/sender";
import type { MailTransport } from "../mail/transports";
import { mentionMail } from "../mentions/mail";
import type { Settings } from "../settings";
import { HOUR, SECOND, type Clock } from "../time";
import { watchClock, type WatchedClock } from "./clock-watch";
import { pullBackFutureTimes } from "./future-times";
import { buildApp, type AppOptions } from "./http-app";
import { startIndexUpkeep } from "./index-upkeep";
import { prune } from "./prune";

/** How long open calls get to finish when the server stops. */
const STOP_WAIT = 3.5 * SECOND;

const MAIL_KINDS = { link: linkMail, verify: verificationMail, mention: mentionMail };

export interface ServerParts extends AppOptions {
  settings: Settings;
  clock: Clock;
  transport: MailTransport;
  /** In place of the file in `DATA_DIR`. */
  sqliteFile?: string;
}

export interface Server {
  app: FastifyInstance;
  context: Context & { clock: WatchedClock };
  mailSender: MailSender;
  stop(): Promise<void>;
}

async function closeHttp(app: FastifyInstance): Promise<void> {
  // A kept-alive connection would hold the server open after its last answer.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_WAIT);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Opens the storage and starts the background work. The caller makes the app listen. */
export async function assembleServer({
  settings,
  clock: source,
  transport,
  sqliteFile,
  ...options
}: ServerParts): Promise<Server> {
  await prepareDataDir(settings);
  const engine = await openDatabase(settings, sqliteFile);
  const clock: WatchedClock = watchClock(
    source,
    () => pullBackFutureTimes(context),
    (error) => app.log.error({ err: error }, "Times in the future could not be corrected"),
  );
  const context = { ...engine, clock, settings };
  const app = buildApp(context, options);
  // The clock may have been put right while the server was stopped.
  await clock.startCorrection();
  const mailSender = startMailSender({ context, transport, kinds: MAIL_KINDS, log: app.log });

  function pruneNow(): Promise<void> {
    return prune(context).catch((error: unknown) => app.log.error({ err: error }, "Pruning failed"));
  }
  await pruneNow();
  const pruning = setInterval(pruneNow, HOUR).unref();
  const stopIndexUpkeep = startIndexUpkeep(context, (error) => app.log.error({ err: error }, "Indexing failed"));

  return {
    app,
    context,
    mailSender,
    async stop() {
      clearInterval(pruning);
      await Promise.all([closeHttp(app), mailSender.stop(), stopIndexUpkeep()]);
      await clock.correction();
      await engine.close();
    },
  };
}
