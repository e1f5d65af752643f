import { isFieldProblem, type FieldProblem } from "@tenvotes/contract";
import type { FastifyInstance } from "fastify";
import type * as z from "zod";

import { RequestError } from "../request-error";

function problemsOf(issue: z.core.$ZodIssue): [field: string, problem: FieldProblem][] {
  if (issue.code === "unrecognized_keys") return issue.keys.map((key) => [key, "unknown_field"]);
  if (issue.path.length === 0) return [];
  const field = String(issue.path[0]);
  if (isFieldProblem(issue.message)) return [[field, issue.message]];
  return [[field, issue.input === undefined ? "required" : "not_valid"]];
}

function validate(schema: z.ZodType, input: unknown): { value: unknown } | { error: RequestError } {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  if (!error) return { value: data };
  return { error: new RequestError("invalid", { fields: Object.fromEntries(error.issues.flatMap(problemsOf)) }) };
}

export function validatorOf({ schema }: { schema: z.ZodType }): (input: unknown) => unknown {
  return (input) => validate(schema, input);
}

/** Bodies are JSON. An empty one, or one of another type, counts as none, which only a call with input refuses. */
export function readInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null) : parseJson(request, body, done),
  );
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, _body, done) => done(null));
}
