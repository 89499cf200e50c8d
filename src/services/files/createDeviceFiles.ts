import {
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from "@dr.pogodin/react-native-fs";
import { errorCodes, isErrorWithCode, pick, types } from "@react-native-documents/picker";
import { Share } from "react-native";
import type { Files, PickedFile } from "./Files";

/** A failure is only logged, because iOS purges the temporary directory itself. */
function removeTemporaryFile(path: string): Promise<void> {
  return unlink(path).catch(console.warn);
}

async function shareTextFile(fileName: string, contents: string) {
  const path = `${TemporaryDirectoryPath.replace(/\/$/, "")}/${fileName}`;
  await writeFile(path, contents, "utf8");
  try {
    const { action } = await Share.share({ url: `file://${encodeURI(path)}` });
    return action === Share.sharedAction ? "shared" : "cancelled";
  } finally {
    await removeTemporaryFile(path);
  }
}

/** Resolves with the path of a temporary copy of the picked file, or null if the user cancels. */
async function pickTemporaryCopy(): Promise<string | null> {
  try {
    const [{ uri }] = await pick({ mode: "import", type: [types.json, types.plainText] });
    return decodeURIComponent(uri.replace("file://", ""));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export function createDeviceFiles(): Files {
  /** The copy of the last picked file. It is removed once it is read, or at the next pick. */
  let copyPath: string | null = null;

  async function removeCopy() {
    const path = copyPath;
    copyPath = null;
    if (path !== null) await removeTemporaryFile(path);
  }

  async function pickFile(): Promise<PickedFile | null> {
    await removeCopy();
    const path = await pickTemporaryCopy();
    if (path === null) return null;
    copyPath = path;

    let text: Promise<string> | undefined;
    return {
      sizeBytes: (await stat(path)).size,
      readText: () => (text ??= readFile(path, "utf8").finally(removeCopy)),
    };
  }

  return { shareTextFile, pickFile };
}
