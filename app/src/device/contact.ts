import { Linking } from 'react-native';

// Both reject if the device has no app for the job, so that the screen can show the number or address instead.

export const openDialer = async (phone: string): Promise<void> => {
  await Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
};

export const openMail = async (address: string): Promise<void> => {
  await Linking.openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);
};
