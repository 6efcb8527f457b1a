import { CHUNK_LENGTH, parseAllRows } from "../../../src/features/backup/csv/csvSyntax";
import { ignoreProgress } from "../../support/transfer";

test("a row is parsed the same at every offset from a chunk boundary", async () => {
  const row = '"a,""b""\nc" ,🌙\n';
  for (let offset = 0; offset <= row.length; offset += 1) {
    const text = `${"x".repeat(CHUNK_LENGTH - offset - 1)}\n${row}d,e`;
    const rows = await parseAllRows(text, ",", ignoreProgress);
    expect(rows.slice(1)).toEqual([
      ['a,"b"\nc', "🌙"],
      ["d", "e"],
    ]);
  }
});

test("a misplaced quote in a later chunk is reported with its row in the file", async () => {
  const text = `${`${"x".repeat(999)}\n`.repeat(600)}"a"b,c\n`;
  await expect(parseAllRows(text, ",", ignoreProgress)).rejects.toMatchObject({
    reason: "unclosedQuote",
    rowNumber: 601,
  });
});

test("a timer runs before the last chunk is parsed", async () => {
  const onProgress = jest.fn();
  const result = parseAllRows(`${"x".repeat(999)}\n`.repeat(1000), ",", onProgress);
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(onProgress).not.toHaveBeenCalledWith(1);
  expect(await result).toHaveLength(1001);
});
