import { useState } from 'react';
import { uploads } from '../../diary/uploads';
import { useAttachment, useDiscardLater, type AttachedFile } from '../../diary/useAttachment';

export interface MealPhoto {
  saved: AttachedFile | null | undefined;
  /** Not saved yet: a new photo, or null for none. */
  chosen: string | null | undefined;
  choose: (uri: string | null) => void;
  isDirty: boolean;
  /** Stores the meal and its photo, or neither. */
  saveWith: (mealId: string, saveMeal: () => Promise<void>) => Promise<void>;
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
    saveWith: async (id, saveMeal) => {
      await (isDirty ? uploads.put('meals', id, chosen ?? null, saveMeal) : saveMeal());
      choose(undefined);
    },
  };
};
