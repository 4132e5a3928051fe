export interface SharedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  /** Text is saved as UTF-8. */
  data: string | Uint8Array;
}
