import assert from "node:assert/strict";
import { statSync } from "node:fs";
import path from "node:path";

import type { NativePlatform } from "./linkedPackages";
import { listFiles, readJsonFile, runPackageBinary } from "./project";

const MAX_BUNDLE_BYTES = 6_500_000;
/** Source map paths start with "/" at the project root. */
const NON_PRODUCTION_SOURCE = /^\/(dev|test)\//;

function checkBundle(outputDirectory: string, platform: NativePlatform): void {
  const [bundlePath] = listFiles(path.join(outputDirectory, "_expo/static/js", platform), ".hbc");
  assert.ok(bundlePath, `The export has no ${platform} Hermes bundle`);

  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  // Fails if the path format changes, which would make the pattern match nothing.
  assert.ok(sources.includes("/index.ts"), `The ${platform} source map must list /index.ts`);
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains ${forbiddenSources.join(", ")}`,
  );

  const byteCount = statSync(bundlePath).size;
  console.log(`     ${platform}: ${byteCount} of at most ${MAX_BUNDLE_BYTES} bytes`);
  assert.ok(byteCount <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds MAX_BUNDLE_BYTES`);
}

export function checkBundles(outputDirectory: string): void {
  runPackageBinary("expo", ["export", "--source-maps", "--output-dir", outputDirectory]);
  checkBundle(outputDirectory, "ios");
  checkBundle(outputDirectory, "android");
}
