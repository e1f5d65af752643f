// Starts the server, which restarts on a change, and the web app with fast refresh.
import { spawn } from "node:child_process";
import { fileURLToPath } from "node:url";

import { startExpo } from "./expo";
import { runTogether } from "./run-together";

const TSX_CLI = fileURLToPath(import.meta.resolve("tsx/cli"));
const { PORT = "8080", WEB_PORT = "8081" } = process.env;

const server = spawn(process.execPath, [TSX_CLI, "watch", "--clear-screen=false", "server/src/cli/main.ts", "serve"], {
  stdio: ["ignore", "inherit", "inherit"],
  // Mailed links open the app that is being worked on.
  env: { ...process.env, PORT, PUBLIC_URL: `http://localhost:${WEB_PORT}` },
});
const expo = startExpo(["start", "--localhost", "--port", WEB_PORT], {
  TENVOTES_SERVER_URL: `http://localhost:${PORT}`,
});
runTogether([server, expo]);
