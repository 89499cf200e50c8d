import type { Files, PickedFile } from "../../src/services/files/Files";
import { ObservableFake } from "./ObservableFake";

interface TextFile {
  name: string;
  contents: string;
  /** Overrides the size of `contents`. */
  sizeBytes?: number;
}

interface FakeFilesState {
  sharedFile: TextFile | null;
  /** The file that the user picks; null cancels the picker. */
  fileToPick: TextFile | null;
  failsToShare: boolean;
}

export class FakeFiles extends ObservableFake<FakeFilesState> implements Files {
  constructor() {
    super({ sharedFile: null, fileToPick: null, failsToShare: false });
  }

  async shareTextFile(name: string, contents: string): Promise<"shared" | "cancelled"> {
    if (this.state.failsToShare) throw new Error("FakeFiles: failsToShare is true");
    this.setState({ sharedFile: { name, contents } });
    return "shared";
  }

  async pickFile(): Promise<PickedFile | null> {
    const file = this.state.fileToPick;
    if (!file) return null;
    return {
      sizeBytes: file.sizeBytes ?? new TextEncoder().encode(file.contents).length,
      readText: async () => file.contents,
    };
  }
}
