import { useEffect, useState } from 'react';
import { discardFile } from '../device/keptFiles';
import { uploads } from '../store/uploads';
import { useAttachment, type AttachedFile } from './useAttachment';

export interface MealPhoto {
  saved: AttachedFile | null | undefined;
  /** Not saved yet: a new photo, or null for none. */
  chosen: string | null | undefined;
  choose: (uri: string | null) => void;
  isDirty: boolean;
  /** Call it after saving the meal. */
  save: (mealId: string) => Promise<void>;
}

/** Removes a file from the camera or picker once the form no longer shows it. */
export const useDiscardLater = (uri: string | null | undefined): void =>
  useEffect(() => (): void => void (uri && discardFile(uri).catch(() => undefined)), [uri]);

export const useMealPhoto = (mealId: string | undefined): MealPhoto => {
  const saved = useAttachment('meals', mealId);
  const [chosen, choose] = useState<string | null>();
  useDiscardLater(chosen);
  const isDirty = Boolean(chosen ?? (chosen === null && saved));
  return {
    saved,
    chosen,
    choose,
    isDirty,
    save: async (id) => {
      if (isDirty) {
        await uploads.put('meals', id, chosen ?? null);
        choose(undefined);
      }
    },
  };
};
