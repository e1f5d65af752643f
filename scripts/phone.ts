// Starts the server and Expo so that a phone on the same network reaches both.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";

import { startExpo } from "./expo";
import { runTogether } from "./run-together";

function networkAddress(): string | undefined {
  const faces = Object.values(networkInterfaces()).flatMap((face) => face ?? []);
  return faces.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

const address = process.argv[2] ?? networkAddress();
if (!address) {
  console.error("This computer is on no network. Connect it, or give its address: npm run phone -- 192.168.1.20");
  process.exit(1);
}

const origin = `http://${address}:${process.env.PORT ?? 8080}`;
const server = spawn(process.execPath, ["dist/tenvotes.js", "serve"], {
  stdio: ["ignore", "inherit", "inherit"],
  env: { ...process.env, HOST: address, PUBLIC_URL: origin },
});
const expo = startExpo(["start"], { TENVOTES_SERVER_URL: origin, REACT_NATIVE_PACKAGER_HOSTNAME: address });
runTogether([server, expo]);
