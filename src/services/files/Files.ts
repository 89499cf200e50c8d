export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface Files {
  /** Offers `contents` as a file in the share sheet. */
  shareTextFile(fileName: string, contents: string): Promise<"shared" | "cancelled">;
  /** Opens the Files picker. Resolves null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
