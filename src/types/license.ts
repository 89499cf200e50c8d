export interface LicensedWork {
  name: string;
  /** The copyright lines. If the work publishes none, its author. */
  notice: string;
}

export interface License {
  name: string;
  works: LicensedWork[];
  paragraphs: string[];
}
