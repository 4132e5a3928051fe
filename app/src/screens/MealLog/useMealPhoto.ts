import { useState } from 'react';
import { uploads } from '../../diary/uploads';
import { useAttachment, useDiscardLater, type AttachedFile } from '../../diary/useAttachment';

export interface MealPhoto {
  saved: AttachedFile | null | undefined;
  /** Not saved yet: a new photo, or null for none. */
  chosen: string | null | undefined;
  choose: (uri: string | null) => void;
  isDirty: boolean;
  /** Call it after saving the meal. */
  save: (mealId: string) => Promise<void>;
}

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
