import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { discardFile } from './keptFiles';
import { PHOTO_LONGEST_SIDE, PHOTO_QUALITY, type MediaKind, type Picked, type VideoClip } from './media.types';

const pick = async (mediaType: MediaKind): Promise<Picked<Asset & { uri: string }>> => {
  const { assets, errorCode } = await launchImageLibrary({ mediaType, assetRepresentationMode: 'compatible' });
  if (errorCode === 'permission') {
    return 'denied';
  }
  if (errorCode) {
    throw new Error(errorCode);
  }
  const asset = assets?.[0];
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
