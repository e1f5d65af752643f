// Derives the fonts and icons that the app bundles. Runs after every install and before every build.
import { mkdir } from "node:fs/promises";
import path from "node:path";

import { drawAppIcons } from "./app-icons";
import { subsetFonts } from "./subset-fonts";

const folder = path.join(__dirname, "../assets/generated");

void mkdir(folder, { recursive: true }).then(() => Promise.all([subsetFonts(folder), drawAppIcons(folder)]));
