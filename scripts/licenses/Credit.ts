export interface Credit {
  name: string;
  /** An SPDX identifier. */
  license: string;
  /** Empty if the license file states none. */
  copyright: string;
}
