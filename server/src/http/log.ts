import type { FastifyServerOptions } from "fastify";

import { codeOf } from "../operator-error";

export interface LogStream {
  write(line: string): void;
}

/** Only faults are logged. URLs hold tokens and database errors hold row values, so neither is written whole. */
export function logOptions(stream: LogStream): FastifyServerOptions["logger"] {
  return {
    level: "warn",
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => ({ type: error.name, code: codeOf(error), message: error.message, stack: error.stack ?? "" }),
    },
  };
}
