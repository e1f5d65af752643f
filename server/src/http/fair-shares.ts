import type {
  FastifyContextConfig,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  HookHandlerDoneFunction,
} from "fastify";

import { noteConnection } from "../give-way";
import { RequestError } from "../request-error";
import { networkOf } from "./network";
import { Turns, type Ticket } from "./turns";

const AT_ONCE = {
  reads: 4,
  // An account's writes lock its row, so more would only hold the database's connections.
  accountWrites: 2,
  // Those of guests are short and gain from sharing a commit, but must not take all of PostgreSQL's connections.
  guestWrites: 8,
  largeBodies: 8,
};
const LARGE_BODY = 16 * 1024;

declare module "fastify" {
  interface FastifyContextConfig {
    /** For a call that mostly waits: how many of it one caller may have under way. */
    atOnce?: number;
  }
  interface FastifyInstance {
    /** For work that comes before the caller is known. */
    inTurn<Result>(request: FastifyRequest, kind: string, work: () => Promise<Result>): Promise<Result>;
  }
  interface FastifyRequest {
    endTurns: (() => void)[] | null;
  }
}

/** Only an IPv6 address needs parsing. */
function clientOf({ ip }: FastifyRequest): string {
  return ip?.includes(":") ? networkOf({ ip }) : ip;
}

function callsAtOnce({ method, viewer }: FastifyRequest, config: FastifyContextConfig): number {
  if (config.atOnce) return config.atOnce;
  if (method === "GET" || method === "HEAD") return AT_ONCE.reads;
  return viewer ? AT_ONCE.accountWrites : AT_ONCE.guestWrites;
}

function hasLargeBody({ headers }: FastifyRequest): boolean {
  return Number(headers["content-length"]) > LARGE_BODY || headers["transfer-encoding"] !== undefined;
}

/**
 * Every call waits for its caller's turn once its body is in, so a slow sender holds none. A large body also waits,
 * unread, for one of the caller's few places in memory. A route that `consumes` a stream sets its own bounds.
 */
export function shareFairly(app: FastifyInstance): void {
  const turns = new Turns();
  // Node accepts one connection a pass, so a newcomer would wait a whole round for each of a flood's connections.
  app.server.on("connection", () => turns.holdRound()).on("connection", noteConnection);

  function wait(
    request: FastifyRequest,
    reply: FastifyReply,
    { kind, atOnce }: Omit<Ticket, "caller">,
    done: HookHandlerDoneFunction,
  ): void {
    turns.take({ caller: request.viewer?.id ?? clientOf(request), kind, atOnce }, (end) => {
      // A call whose client has left may never be answered.
      reply.raw.on("close", end);
      (request.endTurns ??= []).push(() => {
        reply.raw.off("close", end);
        end();
      });
      const hasLeft = request.raw.readableAborted || request.socket.destroyed;
      done(hasLeft ? new RequestError("unavailable") : undefined);
    });
  }

  app.decorateRequest("endTurns", null);
  app.decorate("inTurn", (request, kind, work) => {
    const ticket = { caller: `someone at ${clientOf(request)}`, kind, atOnce: AT_ONCE.reads };
    return new Promise((resolve) => turns.take(ticket, (end) => resolve(work().finally(end))));
  });

  app.addHook("preParsing", (request, reply, _payload, done) => {
    if (!hasLargeBody(request) || request.routeOptions.schema?.consumes) return done();
    wait(request, reply, { kind: "large body", atOnce: AT_ONCE.largeBodies }, done);
  });
  app.addHook("preValidation", (request, reply, done) => {
    const { url, schema, config } = request.routeOptions;
    if (schema?.consumes) return done();
    wait(request, reply, { kind: `${request.method} ${url}`, atOnce: callsAtOnce(request, config) }, done);
  });
  app.addHook("onSend", (request, _reply, _payload, done) => {
    request.endTurns?.forEach((end) => end());
    done();
  });
}
