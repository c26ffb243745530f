export interface SharedLink {
  /** An e-mail's subject. */
  title: string;
  /** The text above the link. */
  message: string;
  url: string;
}

export interface ShareSheet {
  /** Also resolves when the user shares nothing, which Android does not report. */
  shareLink(link: SharedLink): Promise<void>;
}
