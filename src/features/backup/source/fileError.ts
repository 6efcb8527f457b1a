export type FileErrorReason =
  | "tooLarge"
  | "empty"
  | "notUtf8"
  | "foreign"
  | "damaged"
  | "newerVersion"
  | "noTable"
  | "tooManyColumns"
  | "unclosedQuote";

/** The file as a whole is refused. The message holds none of its content. */
export class FileError extends Error {
  override name = "FileError";
  readonly reason: FileErrorReason;
  readonly rowNumber: number | undefined;

  constructor(reason: FileErrorReason, rowNumber?: number) {
    super(`The file was refused: ${reason}.`);
    this.reason = reason;
    this.rowNumber = rowNumber;
  }
}
