export interface SharedLink {
  /** An e-mail's subject. */
  title: string;
  /** The text above the link. */
  message: string;
  url: string;
}

export interface SharedText {
  /** An e-mail's subject. */
  title: string;
  text: string;
}

/** Each method also resolves when the user shares nothing, which Android does not report. */
export interface ShareSheet {
  shareText(content: SharedText): Promise<void>;
  shareLink(link: SharedLink): Promise<void>;
}
