import * as fs from "node:fs";
import { basename, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

// Replaces expo-file-system with real files. Like the library, it gives percent-encoded URIs and
// throws when it deletes an absent entry or creates a present one.

type Location = string | { uri: string };

class Entry {
  readonly path: string;

  constructor(parent: Location, ...names: string[]) {
    this.path = join(fileURLToPath(typeof parent === "string" ? parent : parent.uri), ...names);
  }

  get uri(): string {
    return pathToFileURL(this.path).href;
  }

  get name(): string {
    return basename(this.path);
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn<Promise<{ result: File | null; canceled: boolean }>, [unknown]>();

  get size(): number {
    return fs.statSync(this.path).size;
  }

  create({ overwrite = false } = {}): void {
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }

  write(content: string): void {
    fs.writeFileSync(this.path, content);
  }

  async bytes(): Promise<Uint8Array> {
    return fs.readFileSync(this.path);
  }

  async copy(directory: Directory): Promise<void> {
    fs.copyFileSync(this.path, join(directory.path, this.name), fs.constants.COPYFILE_EXCL);
  }
}

export class Directory extends Entry {
  create({ idempotent = false, intermediates = false } = {}): void {
    if (this.exists && !idempotent) throw new Error("The directory already exists.");
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list(): File[] {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = { cache: "", document: "" };

/** Points `Paths` at new directories under `rootDirectory`. Their names need percent-encoding. */
export function resetPaths(rootDirectory: string): void {
  for (const name of ["cache", "document"] as const) {
    const path = join(rootDirectory, `app ${name}`);
    fs.mkdirSync(path);
    Paths[name] = pathToFileURL(path).href;
  }
}
