import type { PickedFile } from "../../src/services/files/Files";
import { FakeFiles } from "../fakes/FakeFiles";

/** Shares a file as a download, and picks one with the browser's dialog unless one is preset. */
export class BrowserFiles extends FakeFiles {
  override async shareTextFile(name: string, contents: string): Promise<"shared" | "cancelled"> {
    const result = await super.shareTextFile(name, contents);
    const href = URL.createObjectURL(new Blob([contents]));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    return result;
  }

  override pickFile(): Promise<PickedFile | null> {
    if (this.state.fileToPick) return super.pickFile();
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.click();
    return new Promise(resolve => {
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
    });
  }
}
