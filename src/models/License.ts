export interface License {
  name: string;
  /** An SPDX license expression. */
  spdxId: string;
  /** Null when the package ships no license file. */
  text: string | null;
}

export interface LicenseList {
  fonts: License[];
  libraries: License[];
}
