// Starts the server and Expo so that a phone on the same network reaches both.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { runExpo, startExpo, WITH_EXPO_ACCOUNT } from "./expo";
import { runTogether } from "./run-together";

function networkAddress(): string | undefined {
  const faces = Object.values(networkInterfaces()).flatMap((face) => face ?? []);
  return faces.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

const { values, positionals } = parseArgs({ options: { iphone: { type: "boolean" } }, allowPositionals: true });
const address = positionals[0] ?? networkAddress();
if (!address) {
  console.error("This computer is on no network. Connect it, or give its address: npm run phone -- 192.168.1.20");
  process.exit(1);
}

if (values.iphone) {
  await runExpo(["whoami"], WITH_EXPO_ACCOUNT).catch(() => {
    console.error(
      "Expo Go on an iPhone needs a free Expo account. Run `npx expo login` in mobile/, and sign in to Expo Go with the same account.",
    );
    process.exit(1);
  });
} else {
  console.log("For Expo Go on an iPhone, which needs an Expo account, run: npm run phone -- --iphone");
}

const origin = `http://${address}:${process.env.PORT ?? 8080}`;
const server = spawn(process.execPath, ["dist/tenvotes.js", "serve"], {
  stdio: ["ignore", "inherit", "inherit"],
  env: { ...process.env, HOST: address, PUBLIC_URL: origin },
});
const expo = startExpo(["start"], {
  ...(values.iphone && WITH_EXPO_ACCOUNT),
  TENVOTES_SERVER_URL: origin,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
});
runTogether([server, expo]);
