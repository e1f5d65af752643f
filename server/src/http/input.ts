import { isUtf8 } from "node:buffer";

import { isFieldProblem, type FieldProblem } from "@tenvotes/contract";
import type { FastifyInstance } from "fastify";
import * as z from "zod";

import { RequestError } from "../request-error";
import { exceededSize, hasTooManyValues } from "./input-size";

// Unknown fields are named back to the caller, so their number and length are cut.
const MOST_PROBLEMS = 10;
const LONGEST_NAME = 50;

type Problem = [field: string, problem: FieldProblem];

function problemsOf(issue: z.core.$ZodIssue): Problem[] {
  if (issue.code === "unrecognized_keys") return issue.keys.map((key) => [key.slice(0, LONGEST_NAME), "unknown_field"]);
  if (issue.path.length === 0) return [];
  const field = String(issue.path[0]);
  if (isFieldProblem(issue.message)) return [[field, issue.message]];
  return [[field, issue.input === undefined ? "required" : "not_valid"]];
}

/** In the field's own words if it has any, which a plain text of that size brings out. */
function sizeProblemOf(field: z.ZodType, size: number): FieldProblem {
  const message = field.safeParse("x".repeat(size + 1)).error?.issues[0]?.message ?? "";
  return isFieldProblem(message) ? message : "too_long";
}

function oversizedFields(fields: [string, z.ZodType][], input: unknown): Problem[] {
  const problems: Problem[] = [];
  for (const [name, field] of fields) {
    const size = exceededSize(field, (input as Record<string, unknown> | null)?.[name]);
    if (size) problems.push([name, sizeProblemOf(field, size)]);
  }
  return problems;
}

function refusalOf(problems: Problem[]): { error: RequestError } {
  return { error: new RequestError("invalid", { fields: Object.fromEntries(problems.slice(0, MOST_PROBLEMS)) }) };
}

/** Checks every part of every route's input: first each field's size, and only then whatever the schema does. */
export function validatorOf({ schema }: { schema: z.ZodType }): (input: unknown) => unknown {
  if (!(schema instanceof z.ZodObject)) throw new Error("A route's input must be an object, whose fields are measured");
  const fields = Object.entries<z.ZodType>(schema.shape);
  return (input) => {
    const oversized = oversizedFields(fields, input);
    if (oversized.length > 0) return refusalOf(oversized);
    const { data, error } = schema.safeParse(input, { reportInput: true });
    return error ? refusalOf(error.issues.flatMap(problemsOf)) : { value: data };
  };
}

/** Bodies are JSON. An empty one, or one of another type, counts as none, which only a call with input refuses. */
export function readInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("application/json", { parseAs: "buffer" }, (_request, bytes, done) =>
    done(null, bytes.length > 0 ? bytes : undefined),
  );
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, _bytes, done) => done(null));

  // Not on arrival, so that parsing is part of the caller's turn.
  app.addHook("preValidation", (request, _reply, done) => {
    const bytes = request.body;
    if (!Buffer.isBuffer(bytes)) return done();
    if (!isUtf8(bytes) || hasTooManyValues(bytes)) return done(new RequestError("invalid"));
    parseJson(request, bytes.toString(), (error, body) => {
      request.body = body;
      done(error ?? undefined);
    });
  });
}
