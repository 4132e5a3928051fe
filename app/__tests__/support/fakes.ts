import { SERVER_HEADER } from '@protocol/core/sync';
import * as netInfo from '@react-native-community/netinfo';
import * as imagePicker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';

// Importing a file from __mocks__ by its path would give a second copy, not the one that the app uses.
export const netInfoFake = netInfo as unknown as typeof import('../../__mocks__/@react-native-community/netinfo');
export const keychainFake = keychain as unknown as typeof import('../../__mocks__/react-native-keychain');
export const imagePickerFake = imagePicker as unknown as typeof import('../../__mocks__/react-native-image-picker');

/** An answer of our own server. Without a body it is a 204. */
export const serverReply = (body?: object, status = body ? 200 : 204): Response =>
  new Response(body ? JSON.stringify(body) : null, { status, headers: { [SERVER_HEADER]: '2' } });

export const serverRefusal = (status: number, code: string): Response => serverReply({ code, message: code }, status);
