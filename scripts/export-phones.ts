// Bundles the app for both phones, which catches imports that only the web accepts. Needs no platform SDK.
import { runExpo } from "./expo";

// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

await runExpo(["export", "--platform", "android", "--platform", "ios", "--output-dir", ".cache/phones", ...bytecode]);
