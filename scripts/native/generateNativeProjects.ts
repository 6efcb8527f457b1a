import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { PROJECT_ROOT, runPackageBinary } from "./project";

const PREBUILD_INPUTS = ["app.config.js", "package.json", "assets", "modules", "plugins"];

/** Runs prebuild on a copy in `outputDirectory`, because prebuild modifies the project it runs in. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(outputDirectory, "node_modules"));
  runPackageBinary("expo", ["prebuild", "--no-install"], outputDirectory);
}
