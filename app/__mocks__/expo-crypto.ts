import { webcrypto } from 'node:crypto';
import type * as ExpoCrypto from 'expo-crypto';

export const getRandomValues: typeof ExpoCrypto.getRandomValues = (array) => {
  webcrypto.getRandomValues(new Uint8Array(array.buffer, array.byteOffset, array.byteLength));
  return array;
};
