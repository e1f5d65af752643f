import { join } from "node:path";

import ts from "typescript";
import { expect, test } from "vitest";

import { openCommunity } from "../testing/community";
import { prepared, preparedInsert } from "./prepared";

/** The numbers, from 0, of the lines that the compiler refuses. */
function linesWithTypeErrors(lines: string[]) {
  const name = join(import.meta.dirname, "sample.ts");
  const text = [...lines, `import { prepared, type Params } from "./prepared";`].join("\n");
  const sample = ts.createSourceFile(name, text, ts.ScriptTarget.ES2023);
  const options = { strict: true, skipLibCheck: true, types: [], module: ts.ModuleKind.Preserve };
  const host = ts.createCompilerHost(options);
  const read = host.getSourceFile;
  host.getSourceFile = (file, ...rest) => (file === name ? sample : read(file, ...rest));
  const errors = ts.createProgram([name], options, host).getSemanticDiagnostics(sample);
  return [...new Set(errors.map(({ start }) => sample.getLineAndCharacterOfPosition(start).line))];
}

test("treating an argument as a value while the query is built is a type error", () => {
  const query = (args, rest) => `prepared((db, param: Params<${args}>) => db.selectFrom("users").selectAll()${rest});`;
  const lines = [
    query("{ now: number }", `.where("created_at", "<", param("now"))`),
    query("{ now: number }", `.where("created_at", "<", param("now") + 1)`),
    query("{ id: string }", `.where("id", "<", param("id") + "~")`),
    query("{ id: string }", '.where("id", "<", `${param("id")}~`)'),
    query("{ id: string }", `.$if(param("id"), (users) => users)`),
    query("{ id: string }", `.where("created_at", "<", param("id"))`),
    query("{ id: string }", `.where("id", "<", param("cursor"))`),
    query("{ cursor?: string }", ""),
    query("{ ids: string[] }", ""),
    `prepared((db, { cursor }: { cursor: string }) => db.selectFrom(cursor ? "users" : "articles").selectAll());`,
  ];
  expect(linesWithTypeErrors(lines).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test("no call decides the SQL of a later one", async () => {
  const { db } = await openCommunity();
  const insert = preparedInsert("throttles");
  const select = prepared((db, param) => db.selectFrom("throttles").select("times").where("key", "=", param("key")));
  await expect(insert.run(db, { key: "a", times: "[]" })).rejects.toThrow();
  await insert.run(db, { key: "a", times: "[1]", expires_at: 1 });
  expect(await select.all(db, { key: null })).toEqual([]);
  expect(await select.all(db, { key: "a" })).toEqual([{ times: "[1]" }]);
});
