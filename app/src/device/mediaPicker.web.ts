import { discardFile, heldBlob, holdBlob } from './keptFiles.web';
import { PHOTO_LONGEST_SIDE, PHOTO_QUALITY, type Picked, type VideoClip } from './media.types';

const pick = (accept: string): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = (): void => resolve(input.files?.[0]);
    input.oncancel = (): void => resolve(undefined);
    input.click();
  });

const secondsOf = (uri: string): Promise<number> =>
  new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
    video.onerror = (): void => resolve(NaN);
    video.ondurationchange = (): void => {
      if (Number.isFinite(video.duration)) {
        resolve(video.duration);
      } else {
        // A file that a browser recorded states no length until its end has been sought.
        video.currentTime = Number.MAX_SAFE_INTEGER;
      }
    };
  });

export const pickPhoto = async (): Promise<Picked<{ uri: string }>> => {
  const file = await pick('image/*');
  return file ? { uri: holdBlob(file) } : 'cancelled';
};

export const pickVideo = async (): Promise<Picked<VideoClip>> => {
  const file = await pick('video/mp4,video/quicktime,video/webm');
  if (!file) {
    return 'cancelled';
  }
  const uri = holdBlob(file);
  return { uri, seconds: await secondsOf(uri), bytes: file.size };
};

export const toJpeg = async (source: ImageBitmapSource): Promise<string> => {
  const image = await createImageBitmap(source);
  const scale = Math.min(1, PHOTO_LONGEST_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return holdBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }));
};

export const shrinkPhoto = (uri: string): Promise<string> => toJpeg(heldBlob(uri)).finally(() => discardFile(uri));
