import * as netInfo from '@react-native-community/netinfo';
import * as imagePicker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';

// Importing a file from __mocks__ by its path would give a second copy, not the one that the app uses.
export const netInfoFake = netInfo as unknown as typeof import('../../__mocks__/@react-native-community/netinfo');
export const keychainFake = keychain as unknown as typeof import('../../__mocks__/react-native-keychain');
export const imagePickerFake = imagePicker as unknown as typeof import('../../__mocks__/react-native-image-picker');
