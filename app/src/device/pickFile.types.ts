/** `bytes` is null if the file was past the limit, and so was not read. */
export interface PickedFile {
  name: string;
  bytes: Uint8Array | null;
}
