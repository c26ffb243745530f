export interface UrlOpener {
  /** Opens `url` in the app that handles its scheme. Rejects when there is none. */
  openUrl(url: string): Promise<void>;
}
