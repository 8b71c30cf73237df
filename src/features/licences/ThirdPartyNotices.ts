export interface ThirdPartyComponent {
  name: string;
  /** An SPDX identifier, and a key of `licenceTexts`. */
  licenceId: string;
  copyright: string;
}

/** The content of notices.json, which scripts/generateLicences.ts writes. */
export interface ThirdPartyNotices {
  components: ThirdPartyComponent[];
  /** The paragraphs of each licence, without its copyright line. */
  licenceTexts: Record<string, string[]>;
}
