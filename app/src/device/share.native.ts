import Share from 'react-native-share';
import { keepCopy } from './keptFiles';
import type { SharedFile } from './share.types';

/** Opens the system's share sheet. Closing it without a choice is no error. */
export async function shareFile({ name, mimeType, data }: SharedFile): Promise<void> {
  // A name can come from a report's title, and must work both as a path and in a URL.
  const url = keepCopy(name.replace(/[\s/\\:*?"<>|#%]+/g, '-'), data);
  await Share.open({ url, type: mimeType, failOnCancel: false });
}
