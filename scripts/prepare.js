// npm runs this before it packs the checkout or installs it from a git URL, so it must cope with no tools being there.
import { execSync } from "node:child_process";
import { existsSync } from "node:fs";

/** @param {string} command */
function runHere(command) {
  execSync(command, {
    // The output of `npm pack` stays the tarball's name alone.
    stdio: ["ignore", process.stderr, process.stderr],
    // npm hands its own flags down, and these would send the build's tools elsewhere or nowhere.
    env: { ...process.env, npm_config_global: "false", npm_config_dry_run: "false", npm_config_install_links: "false" },
  });
}

// npm would report success, and leave a link to its own temporary clone, which it then deletes.
const { _PACOTE_NO_PREPARE_: isFromGit, npm_config_global: global, npm_config_install_links: copies } = process.env;
if (isFromGit && global === "true" && copies !== "true") {
  console.error(
    "npm needs --install-links for a global install from git: npm install --global --install-links <git URL>",
  );
  process.exit(1);
}

if (!process.env.TENVOTES_SKIP_BUILD) {
  if (!existsSync("node_modules/tsx")) runHere("npm run setup");
  runHere("npm run --silent build");
}
