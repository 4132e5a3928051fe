import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const launchImageLibrary = jest.fn(async (): Promise<object> => ({ didCancel: true }));

const copyTo = (...path: ConstructorParameters<typeof File>) => {
  const copy = new File(...path);
  copy.write(new Uint8Array([1, 2, 3]));
  return copy.uri;
};

/** For tests: the patient picks a video. Android copies it three times, and names only the second copy. */
export function offerVideo(): void {
  launchImageLibrary.mockImplementationOnce(async () => {
    const uri =
      Platform.OS === 'android'
        ? [1, 2, 3].map(() => copyTo(Paths.cache, `rn_image_picker_lib_temp_${randomUUID()}.mp4`))[1]
        : copyTo(`file:///tmp/${randomUUID()}.mov`);
    return { assets: [{ uri, duration: 5, fileSize: 3 }] };
  });
}
