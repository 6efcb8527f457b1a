import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");

/** Runs a binary of an installed package and returns its output. Throws on a non-zero exit code. */
export function runPackageBinary(name: string, args: string[], cwd = PROJECT_ROOT): string {
  return execFileSync(path.join(PROJECT_ROOT, "node_modules/.bin", name), args, {
    cwd,
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: Infinity,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" },
  });
}

/** Returns the absolute paths of the files under `directory` that end with `extension`. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(extension))
    .map((file) => path.join(directory, file));
}

export function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8"));
}
