// Derives the fonts, the icons and the web app's manifest. Runs after every install and before every build.
import { mkdirSync } from "node:fs";
import path from "node:path";

import { drawAppIcons, drawWebIcons } from "./app-icons";
import { subsetFonts } from "./subset-fonts";
import { writeWebManifest } from "./web-manifest";

const bundled = path.join(__dirname, "../assets/generated");
const served = path.join(__dirname, "../public");

for (const folder of [bundled, path.join(served, "icons")]) mkdirSync(folder, { recursive: true });
void Promise.all([subsetFonts(bundled), drawAppIcons(bundled), drawWebIcons(served), writeWebManifest(served)]);
