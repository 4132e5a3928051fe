import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { session } from '../store';
import type { SharedFile } from './share.types';

// On Android the library can hand over only files that lie in the cache.
const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

// The other app may read its copy long after the sheet has closed, so copies stay until sign-out.
session.onWipe(async () => {
  const folder = sharedFolder();
  if (folder.exists) {
    folder.delete();
  }
});

/** Opens the system's share sheet. Closing it without a choice is no error. */
export async function shareFile({ name, mimeType, data }: SharedFile): Promise<void> {
  // A name can come from a report's title, and must work both as a path and in a URL.
  const file = new File(sharedFolder(), name.replace(/[\s/\\:*?"<>|#%]+/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(data);
  await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
}
