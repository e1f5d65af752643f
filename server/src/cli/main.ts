#!/usr/bin/env node
import { fileURLToPath } from "node:url";

import { OperatorError } from "../operator-error";
import { readSettings, SETTING_MEANINGS, type Settings } from "../settings";
import { backup } from "./backup";
import { demo } from "./demo";
import { importCommand } from "./import";
import { moderator } from "./moderator";
import { move } from "./move";
import { serve } from "./serve";

interface Command {
  usage: string;
  purpose: string;
  run(settings: Settings, words: string[], flags: string[]): Promise<void>;
}

const COMMANDS: Record<string, Command> = {
  serve: {
    usage: "serve",
    purpose: "Update the database, then serve the API and the web app",
    run: (settings) => serve(settings, fileURLToPath(new URL("./web", import.meta.url))),
  },
  moderator: { usage: "moderator add|remove <username>", purpose: "Grant or take the moderator role", run: moderator },
  demo: { usage: "demo", purpose: "Fill an empty database with sample authors and articles", run: demo },
  import: {
    usage: "import <username> <folder or zip> [--dry-run] [--site=<old address>]",
    purpose: "Publish a blog's markdown files, or an export, as that user",
    run: importCommand,
  },
  backup: {
    usage: "backup <dir>",
    purpose: "Copy the database and pictures into a new folder, usable as a DATA_DIR",
    run: backup,
  },
  move: {
    usage: "move <postgres-url>",
    purpose: "With the server stopped, copy SQLite into an empty PostgreSQL database",
    run: move,
  },
};

function helpText(): string {
  return [
    "Usage: tenvotes <command>",
    "\nCommands:",
    ...Object.values(COMMANDS).map(({ usage, purpose }) => `  ${usage}\n      ${purpose}`),
    "\nSettings, read from the environment:",
    ...[...SETTING_MEANINGS].map(([name, meaning]) => `  ${name.padEnd(23)}${meaning}`),
  ].join("\n");
}

async function run([name = "help", ...words]: string[]): Promise<void> {
  if (name === "help" || [name, ...words].some((word) => word === "--help" || word === "-h")) {
    console.log(helpText());
    return;
  }
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command) throw new OperatorError(`There is no command "${name}"; tenvotes --help lists them.`);
  const flags = words.filter((word) => word.startsWith("--"));
  const values = words.filter((word) => !flags.includes(word));
  const wanted = command.usage.match(/ <[^>]+>|\w+\|\w+/g) ?? [];
  const known: string[] = command.usage.match(/--[\w-]+=?/g) ?? [];
  if (values.length !== wanted.length || flags.some((flag) => !known.includes(flag.replace(/=.*/s, "=")))) {
    throw new OperatorError(`Usage: tenvotes ${command.usage}`);
  }
  await command.run(readSettings(process.env), values, flags);
}

// The database and its backups hold addresses and password hashes.
process.umask(0o077);

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
