import type { FastifyRequest } from "fastify";

import { RequestError } from "../request-error";

/** Runs one short piece of a long job, letting other callers go first if this one has had its share. */
export type Step = <Result>(work: () => Result | Promise<Result>) => Promise<Result>;

export function stepsOf(request: FastifyRequest): Step {
  return (work) =>
    request.server.inTurn(request, "page step", async () => {
      if (request.socket.destroyed) throw new RequestError("unavailable");
      return work();
    });
}
