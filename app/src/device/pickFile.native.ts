import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedText } from './pickFile.types';

/** Null if the patient closes the picker. Any type may be picked, since apps label CSV files in many ways. */
export async function pickTextFile(mostBytes: number): Promise<PickedText | null> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!picked) {
    return null;
  }
  const copy = new File(picked.uri);
  try {
    return { name: picked.name, text: copy.size > mostBytes ? null : new TextDecoder().decode(await copy.bytes()) };
  } finally {
    copy.delete();
  }
}
