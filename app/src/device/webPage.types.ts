export interface WebPageProps {
  url: string;
  title: string;
  /** What the site stored on this device is erased before it opens, and then `onErased` is called. */
  mustErase: boolean;
  onErased: () => void;
}
