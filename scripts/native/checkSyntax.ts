import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { listFiles, PROJECT_ROOT } from "./project";

/** The parser recovers from an error with an ERROR node or by inserting an empty token. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === "ERROR" || node.text() === "") return [node];
  return node.children().flatMap(findInvalidNodes);
}

function listSyntaxErrors(language: string, extension: string): string[] {
  const filePaths = listFiles(path.join(PROJECT_ROOT, "modules"), extension);
  assert.ok(filePaths.length > 0, `modules/ has no ${extension} file`);
  return filePaths.flatMap((filePath) =>
    findInvalidNodes(parse(language, readFileSync(filePath, "utf8")).root()).map((node) => {
      const { line, column } = node.range().start;
      const problem = node.kind() === "ERROR" ? "unexpected input" : `missing ${node.kind()}`;
      return `${path.relative(PROJECT_ROOT, filePath)}:${line + 1}:${column + 1}: ${problem}`;
    }),
  );
}

/** Parses the local modules. This finds no type errors: that takes Xcode or the Android SDK. */
export function checkSyntax(): void {
  registerDynamicLanguage({ kotlin, swift });
  const errors = [...listSyntaxErrors("swift", ".swift"), ...listSyntaxErrors("kotlin", ".kt")];
  assert.ok(errors.length === 0, errors.join("\n"));
}
