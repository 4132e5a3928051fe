import { dialledNumber } from '@protocol/core/records';
import { Linking } from 'react-native';

// Each rejects if the device has no app for the job, so that the screen can show the number or address instead.

export const openDialer = async (phone: string): Promise<void> => {
  await Linking.openURL(`tel:${dialledNumber(phone)}`);
};

export const openMail = async (address: string): Promise<void> => {
  await Linking.openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);
};

export const openWebAddress = async (url: string): Promise<void> => {
  await Linking.openURL(url);
};
