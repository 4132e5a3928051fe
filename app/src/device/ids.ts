import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

// Left to itself the library uses Math.random, which could give two phones the same id.
export const newId = (): string => uuid.v4({ random: [...getRandomValues(new Uint8Array(16))] });
