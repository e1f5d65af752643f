import Fastify, { type FastifyInstance, type preSerializationAsyncHookHandler } from "fastify";

import { findViewer } from "../accounts/sessions";
import type { Context } from "../context";
import { guardAccess, type ViewerFinder } from "../http/access";
import { API_PATH, type Api } from "../http/api";
import { cacheAnswers } from "../http/cache";
import { answerError, answerNotFound } from "../http/errors";
import { shareFairly } from "../http/fair-shares";
import { readInput, validatorOf } from "../http/input";
import { sendJson } from "../http/json";
import { logOptions, type LogStream } from "../http/log";
import { describeApi } from "../http/openapi";
import { secure } from "../http/security";
import { boundUnreadAnswers } from "../http/unread-answers";
import { mediaRoutes } from "../images/media-routes";
import { SCRIPT_SOURCES } from "../pages/html/scripts";
import { pageRoutes } from "../pages/routes";
import { MINUTE } from "../time";
import type { WatchedClock } from "./clock-watch";
import { API_ROUTES } from "./routes";

// Given at the outset, because Fastify otherwise loads Ajv and its own serialiser. Its types know only those.
const COMPILERS: object = { buildValidator: () => validatorOf, buildSerializer: () => () => JSON.stringify };

export interface AppOptions {
  /** The folder of the app's web build. */
  webRoot?: string;
  log?: LogStream;
  /** Sees each answer before it becomes JSON. */
  checkAnswer?: preSerializationAsyncHookHandler;
}

/** On PostgreSQL a flood's look-ups would fill the queue for a connection, so they too take turns. */
function viewerFinder(api: Api, context: Context): ViewerFinder {
  if (!context.settings.databaseUrl) return (token) => findViewer(context, token);
  return (token, request) => api.inTurn(request, token, () => findViewer(context, token));
}

/** The whole HTTP side, not yet listening. */
export function buildApp(
  context: Context & { clock: WatchedClock },
  { webRoot, log = process.stderr, checkAnswer }: AppOptions = {},
): FastifyInstance {
  const { trustedProxies } = context.settings;
  const app = Fastify({
    logger: logOptions(log),
    // Only faults are logged, each on one line, so a request needs no logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: 1024 * 1024,
    // Enough for a 10 MB picture on a slow mobile connection.
    requestTimeout: 5 * MINUTE,
    connectionTimeout: MINUTE,
    return503OnClosing: false,
    schemaController: { compilersFactory: COMPILERS },
    // An address that the router cannot read names nothing.
    frameworkErrors: (_error, request, reply) => answerNotFound(request, reply),
  });

  app.setErrorHandler(answerError);
  if (checkAnswer) app.addHook("preSerialization", checkAnswer);
  // No call is judged by times that a clock which ran ahead has left.
  app.addHook("onRequest", (_request, _reply, done) => {
    const correction = context.clock.correction();
    if (correction) void correction.then(() => done());
    else done();
  });
  shareFairly(app);
  boundUnreadAnswers(app);
  readInput(app);
  secure(app, context.settings, SCRIPT_SOURCES);

  app.register(
    async (api: Api) => {
      guardAccess(api, viewerFinder(api, context));
      sendJson(api);
      cacheAnswers(api, context);
      await describeApi(api);
      for (const addRoutes of API_ROUTES) api.register(async (scope: Api) => addRoutes(scope, context));
    },
    { prefix: API_PATH },
  );
  app.register(async (scope) => mediaRoutes(scope, context));
  app.register((scope: Api) => pageRoutes(scope, context, webRoot), { prefix: "/" });
  return app;
}
