// Installs the last commit outside the checkout in each way named (default: all), and uses what was installed.
// Put another Node.js first on PATH to check that one.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { articleRoute, atomRoute, profileRoute, tagRoute, type Card } from "@tenvotes/contract";

import { startServing } from "./serving";

const APPLE_APP_ID = "ABCDE12345.org.example.blog";
const TOOLCHAIN = /(^|\/)node_modules\/(@expo|expo[\w-]*|metro[\w-]*|react[\w-]*|typescript|esbuild)$/;

const scratch = mkdtempSync(path.join(tmpdir(), "tenvotes-install-"));
const gitUrl = `git+${pathToFileURL(process.cwd()).href}`;
// Without what `npm run` adds, which would lend the checkout's tools and settings to the install.
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith("npm_"))),
  PATH: process.env.PATH?.split(":")
    .filter((folder) => !folder.includes("node_modules"))
    .join(":"),
};
let tarball = process.env.TARBALL && path.resolve(process.env.TARBALL);

function run(cwd: string, program: string, ...words: string[]): string {
  return execFileSync(program, words, { cwd, env, encoding: "utf8", stdio: ["ignore", "pipe", "inherit"] }).trim();
}

function packed(): string {
  if (tarball) return tarball;
  const clone = path.join(scratch, "clone");
  run(scratch, "git", "clone", "--quiet", process.cwd(), clone);
  return (tarball = path.join(clone, run(clone, "npm", "pack", "--silent")));
}

function installLocally(folder: string, source: string): string {
  writeFileSync(path.join(folder, "package.json"), "{}");
  run(folder, "npm", "install", source);
  return path.join(folder, "node_modules/.bin/tenvotes");
}

function installGlobally(folder: string, ...words: string[]): string {
  run(folder, "npm", "install", "--global", "--prefix", folder, ...words);
  return path.join(folder, "bin/tenvotes");
}

const WAYS: Record<string, (folder: string) => string> = {
  tarball: (folder) => installLocally(folder, packed()),
  "tarball-global": (folder) => installGlobally(folder, packed()),
  git: (folder) => installLocally(folder, gitUrl),
  "git-global": (folder) => installGlobally(folder, "--install-links", gitUrl),
};

/** Fetches a file and every file of the web build that it names, and gives all their paths. */
async function crawl(origin: string, file: string, seen = new Set<string>()): Promise<Set<string>> {
  const answer = await fetch(origin + file);
  assert.equal(answer.status, 200, file);
  seen.add(file);
  for (const [, named = ""] of (await answer.text()).matchAll(/"(\/(?:_expo|assets)\/[^"]+\.\w+)"/g)) {
    if (!seen.has(named)) await crawl(origin, named, seen);
  }
  return seen;
}

/** Each page, feed and file that is drawn from the data, with a piece of what it must hold. */
async function checkPages(origin: string, { id, author, tags: [tag = ""] }: Card): Promise<void> {
  const lists = ["", profileRoute(author?.username ?? ""), tagRoute(tag)];
  const expected = [
    ...[articleRoute(id), "/sitemap.xml", ...lists.slice(1), ...lists.map(atomRoute)].map((route) => [route, id]),
    ["/sections", "data-row"],
    ["/robots.txt", "Sitemap:"],
    [`${lists[1]}/monster.png`, "PNG"],
    ["/.well-known/apple-app-site-association", APPLE_APP_ID],
  ];
  for (const [route, piece = ""] of expected) {
    const answer = await fetch(origin + route);
    assert.ok(answer.ok && (await answer.text()).includes(piece), route);
  }
}

async function check(way: string, install: (folder: string) => string): Promise<void> {
  // A hidden folder, as version managers use.
  const folder = path.join(scratch, `.${way}`);
  mkdirSync(folder);
  const program = install(folder);
  const tools = readdirSync(folder, { recursive: true, encoding: "utf8" }).filter((name) => TOOLCHAIN.test(name));
  assert.deepEqual(tools, []);
  assert.match(run(folder, program, "--help"), /^Usage: tenvotes/);

  // The sample content takes SQLite, password hashing and picture conversion, which are the three native modules.
  run(folder, program, "demo");
  const { origin, stop } = await startServing(program, path.join(folder, "data"), { APPLE_APP_ID });
  try {
    const { items } = await (await fetch(`${origin}/api/articles`)).json();
    assert.ok(items.length > 0, "The API lists the sample articles");
    await checkPages(
      origin,
      items.find(({ tags }: Card) => tags.length > 0),
    );
    const files = [...(await crawl(origin, "/"))];
    for (const kind of [".js", ".woff2", "node_modules/"]) assert.ok(files.join().includes(kind), kind);
    console.log(
      `${way} on Node ${process.version}: the API, the pages and ${files.length} files of the web app are served`,
    );
  } finally {
    await stop();
  }
}

try {
  for (const way of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(WAYS)) {
    await check(way, WAYS[way] ?? assert.fail(`The ways are ${Object.keys(WAYS).join(", ")}`));
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
