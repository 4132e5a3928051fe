import type * as DocumentPicker from 'expo-document-picker';

export const getDocumentAsync: typeof DocumentPicker.getDocumentAsync = jest.fn(async () => ({
  canceled: true as const,
  assets: null,
}));
