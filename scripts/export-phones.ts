// Bundles the app for both phones, which catches imports that only the web accepts. Needs no platform SDK.
import { runExpo } from "./expo";

// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

// With source maps the debug tables stand beside the bytecode rather than in it, as in an Android release build.
await runExpo(["export", "-p", "android", "-p", "ios", "--source-maps", "--output-dir", ".cache/phones", ...bytecode]);
