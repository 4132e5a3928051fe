import ImageResizer from '@bam.tech/react-native-image-resizer';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { discardFile } from './keptFiles';
import { PHOTO_LONGEST_SIDE, PHOTO_QUALITY, type MediaKind, type Picked, type VideoClip } from './media.types';

const pickerCopies = (): string[] =>
  (Platform.OS === 'android' ? Paths.cache.list() : [])
    .map(({ name }) => name)
    .filter((name) => name.startsWith('rn_image_picker_lib_temp_'));

const pick = async (mediaType: MediaKind): Promise<Picked<Asset & { uri: string }>> => {
  const earlier = pickerCopies();
  const { assets, errorCode } = await launchImageLibrary({ mediaType, assetRepresentationMode: 'compatible' });
  const asset = assets?.[0];
  // On Android the library copies a photo twice and a video three times, and names only one of the copies.
  const spare = pickerCopies().filter((name) => !earlier.includes(name) && !asset?.uri?.endsWith(name));
  spare.forEach((name) => new File(Paths.cache, name).delete());
  if (errorCode === 'permission') {
    return 'denied';
  }
  if (errorCode) {
    throw new Error(errorCode);
  }
  return asset?.uri ? { ...asset, uri: asset.uri } : 'cancelled';
};

export const pickPhoto = (): Promise<Picked<{ uri: string }>> => pick('photo');

export const pickVideo = async (): Promise<Picked<VideoClip>> => {
  const asset = await pick('video');
  return typeof asset === 'string'
    ? asset
    : { uri: asset.uri, seconds: asset.duration ?? NaN, bytes: asset.fileSize ?? 0 };
};

/** Replaces a photo with a smaller JPEG that has none of its metadata, and so no location. */
export const shrinkPhoto = async (uri: string): Promise<string> => {
  const [side, keepMeta] = [PHOTO_LONGEST_SIDE, false];
  const small = await ImageResizer.createResizedImage(uri, side, side, 'JPEG', PHOTO_QUALITY * 100, 0, null, keepMeta, {
    onlyScaleDown: true,
  });
  await discardFile(uri);
  return small.uri;
};
