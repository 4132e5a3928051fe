import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile.types';

/** Null if the patient closes the picker. */
export async function pickFile(mostBytes: number): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked?.file) {
    return null;
  }
  URL.revokeObjectURL(picked.uri);
  return {
    name: picked.name,
    bytes: picked.file.size > mostBytes ? null : new Uint8Array(await picked.file.arrayBuffer()),
  };
}
