import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./native/checkAndroidProject";
import { checkAutolinking } from "./native/checkAutolinking";
import { checkBundles } from "./native/checkBundles";
import { checkIosProject } from "./native/checkIosProject";
import { checkSyntax } from "./native/checkSyntax";
import { generateNativeProjects } from "./native/generateNativeProjects";

/** Prints the result and sets the exit code on failure, so that one run reports every step. */
async function runStep(name: string, step: () => void | Promise<void>): Promise<void> {
  try {
    await step();
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}\n${error instanceof Error ? error.message : String(error)}\n`);
    process.exitCode = 1;
  }
}

async function runChecks(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "linen-native-"));
  const prebuildDirectory = path.join(outputDirectory, "prebuild");

  await runStep("Swift and Kotlin syntax", checkSyntax);
  await runStep("Autolinking", checkAutolinking);
  await runStep("Prebuild", () => generateNativeProjects(prebuildDirectory));
  await runStep("Android release configuration", () =>
    checkAndroidProject(path.join(prebuildDirectory, "android")),
  );
  await runStep("iOS release configuration", () =>
    checkIosProject(path.join(prebuildDirectory, "ios")),
  );
  await runStep("Hermes bundles", () => checkBundles(path.join(outputDirectory, "export")));

  rmSync(outputDirectory, { recursive: true, force: true });
}

void runChecks();
