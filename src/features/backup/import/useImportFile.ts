import { useEffect, useState } from "react";

import { getCustomFields } from "../../../db/repositories/customFields";
import { useExclusiveTask } from "../../../hooks/useExclusiveTask";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { WrongPasswordError } from "../../../services/encryptedBackup";
import { useProgress } from "../progress/useProgress";
import { FileError } from "../source/fileError";
import { MAX_FILE_BYTE_COUNT } from "../source/fileSizeLimit";
import { type FileContent, readBackup, readImportFile } from "./readImportFile";

export interface OpenedFile {
  /** Tells two picks of the same name apart. */
  id: string;
  name: string;
  content: FileContent;
}

type FilePhase =
  | { status: "start" }
  | { status: "reading" }
  | { status: "encrypted"; name: string; path: string }
  | { status: "opened"; file: OpenedFile }
  | { status: "refused"; error: unknown };

interface ImportFileState {
  phase: FilePhase;
  progress: number;
  /** Keeps the current phase when the picker is cancelled. */
  pickFile: () => Promise<void>;
  /** Resolves `false` for a wrong password. Every other outcome changes the phase. */
  unlockBackup: (password: string) => Promise<boolean>;
}

/** Leads from the file picker to the file's content, and deletes the picked copy afterwards. */
export function useImportFile(): ImportFileState {
  const services = useServices();
  const { crypto, fileTransfer } = services;
  const { database } = useSession();
  const [phase, setPhase] = useState<FilePhase>({ status: "start" });
  const [progress, onProgress] = useProgress();
  const runExclusively = useExclusiveTask();

  const encryptedPath = phase.status === "encrypted" ? phase.path : null;
  useEffect(() => {
    if (encryptedPath === null) return undefined;
    // The next export or launch removes a copy that cannot be deleted now.
    return () => void fileTransfer.deleteFile(encryptedPath).catch(() => undefined);
  }, [fileTransfer, encryptedPath]);

  function toOpenedPhase(name: string, content: FileContent): FilePhase {
    return { status: "opened", file: { id: crypto.createUuid(), name, content } };
  }

  async function readPickedFile(): Promise<FilePhase> {
    const result = await fileTransfer.pickFile(MAX_FILE_BYTE_COUNT);
    if (result.status === "cancelled") return phase;
    if (result.status === "tooLarge") throw new FileError("tooLarge");

    const { name, path } = result;
    onProgress(0);
    setPhase({ status: "reading" });
    const storedFields = await getCustomFields(database);
    const content = await fileTransfer
      .readBytes(path)
      .then((bytes) => readImportFile(bytes, storedFields, onProgress))
      .catch(async (error: unknown) => {
        await fileTransfer.deleteFile(path);
        throw error;
      });
    if (content === "encrypted") return { status: "encrypted", name, path };
    await fileTransfer.deleteFile(path);
    return toOpenedPhase(name, content);
  }

  return {
    phase,
    progress,
    pickFile: () =>
      runExclusively(() =>
        readPickedFile().then(setPhase, (error: unknown) => setPhase({ status: "refused", error })),
      ),
    async unlockBackup(password) {
      if (phase.status !== "encrypted") return true;
      try {
        const content = await readBackup(services, phase.path, password, onProgress);
        setPhase(toOpenedPhase(phase.name, content));
      } catch (error) {
        if (error instanceof WrongPasswordError) return false;
        setPhase({ status: "refused", error });
      }
      return true;
    },
  };
}
