import { getDocumentAsync } from 'expo-document-picker';
import type { PickedText } from './pickFile.types';

/** Null if the patient closes the picker. */
export async function pickTextFile(mostBytes: number): Promise<PickedText | null> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked?.file) {
    return null;
  }
  URL.revokeObjectURL(picked.uri);
  return { name: picked.name, text: picked.file.size > mostBytes ? null : await picked.file.text() };
}
