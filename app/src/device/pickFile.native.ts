import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './pickFile.types';

/** Null if the patient closes the picker. Any type may be picked, since apps label CSV files in many ways. */
export async function pickFile(mostBytes: number): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!picked) {
    return null;
  }
  const copy = new File(picked.uri);
  try {
    return { name: picked.name, bytes: copy.size > mostBytes ? null : await copy.bytes() };
  } finally {
    copy.delete();
  }
}
