/** `text` is null if the file was past the limit, and so was not read. */
export interface PickedText {
  name: string;
  text: string | null;
}
