/** Puts a finished file before the user: the share sheet on a phone, a download or the print dialog in a browser. */
export type Offer = () => Promise<void>;

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mediaType: string;
  signal: AbortSignal;
  onProgress(share: number): void;
}

/** How exports leave the app. */
export interface Handover {
  /** Throws a `CallFailure` when the network or the server is at fault. */
  download(download: Download): Promise<Offer>;
  /** A4. */
  print(html: string, fileName: string): Promise<Offer>;
  /** A `data:` picture this many pixels wide, since iOS prints a file's URI as a blank. */
  miniature(uri: string, width: number): Promise<string>;
  /** Removes the files that were kept for the share sheet. */
  clear(): void;
}

export const MINIATURE_QUALITY = 0.7;
