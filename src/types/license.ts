export interface LicensedWork {
  name: string;
  /** The copyright lines. Empty if the work publishes none. */
  notice: string;
}

export interface License {
  name: string;
  works: LicensedWork[];
  paragraphs: string[];
}
