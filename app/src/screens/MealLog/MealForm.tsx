import { zodResolver } from '@hookform/resolvers/zod';
import {
  clockTimeOf,
  dateOf,
  earlierDate,
  instantOf,
  laterDate,
  livedTimeAt,
  livedTimeOf,
  type LocalDate,
} from '@protocol/core/calendar';
import { usualMealType } from '@protocol/core/meals';
import { clockTimeField, dateField, MEAL_TAGS, MEAL_TYPES, mealSchema, type Meal } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  DateField,
  FormTextField,
  MultiChoice,
  Screen,
  showBanner,
  SingleChoice,
  TimeField,
  trySaving,
  useLeaveGuard,
} from '../../components';
import { MEAL_ICONS } from '../../constants/symbols';
import { newId } from '../../device/ids';
import { confirmMealDeletion } from '../../diary/confirmMealDeletion';
import { readWarnings } from '../../diary/meals';
import UploadStatus from '../../diary/UploadStatus';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { clock, replica } from '../../store';
import MealPhotoField from './MealPhotoField';
import SavedResult from './SavedResult';
import { useMealPhoto } from './useMealPhoto';

const { shape } = mealSchema;
const mealForm = z.object({
  type: shape.type,
  description: shape.description,
  tags: shape.tags.unwrap(),
  date: dateField,
  time: clockTimeField,
});

const firstValues = (meal: Meal | undefined, day: LocalDate, zone: string): z.input<typeof mealForm> => {
  const time = clockTimeOf(meal?.eatenAt ?? livedTimeAt(clock.now(), zone));
  return meal
    ? { type: meal.type, description: meal.description, tags: meal.tags, date: dateOf(meal.eatenAt), time }
    : { type: usualMealType(time), description: '', tags: [], date: day, time };
};

const isStillToCome = (eatenAt: string): boolean => instantOf(eatenAt) > clock.now();

const MealForm = ({ meal, day }: { meal?: Meal; day?: LocalDate }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const { timezone, bedtime } = useUser();
  const [id] = useState(() => meal?.id ?? newId());
  const [defaultValues] = useState(() => firstValues(meal, earlierDate(day ?? today, today), timezone));
  const { control, handleSubmit, formState, setError } = useForm({ resolver: zodResolver(mealForm), defaultValues });
  const type = useController({ control, name: 'type' }).field;
  const tags = useController({ control, name: 'tags' }).field;
  const date = useController({ control, name: 'date' }).field;
  const time = useController({ control, name: 'time' }).field;
  const photo = useMealPhoto(meal?.id);
  const leave = useLeaveGuard(formState.isDirty || photo.isDirty);

  const submit = handleSubmit(async ({ date: eatenOn, time: clockTime, ...details }) => {
    const eatenAt = livedTimeOf({ date: eatenOn, time: clockTime }, timezone, meal?.eatenAt);
    if (eatenAt !== meal?.eatenAt && isStillToCome(eatenAt)) {
      setError(eatenOn > today ? 'date' : 'time', { message: t('meals.inFuture') });
      return;
    }
    await trySaving(async () => {
      const fields = { ...details, id, eatenAt, bedtime: meal?.bedtime ?? bedtime };
      await photo.saveWith(id, () => (meal ? replica.edit('meals', meal, fields) : replica.save('meals', fields)));
      const warnings = await readWarnings(replica, fields);
      const result = warnings.map((warning) => t(`meals.warnings.${warning}`)).join('. ') || t('meals.ok');
      showBanner({
        tone: warnings.length > 0 ? 'fair' : 'good',
        message: t('meals.saved', { type: t(`meals.types.${details.type}`), result }),
      });
      leave();
    });
  });

  return (
    <Screen
      title={t(meal ? 'meals.editTitle' : 'meals.newTitle')}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />}
    >
      {photo.saved?.state === 'failed' && !photo.isDirty && <UploadStatus kind="photo" file={photo.saved} />}
      {meal && <SavedResult meal={meal} />}
      <SingleChoice
        tiles
        label={t('meals.type')}
        options={MEAL_TYPES.map((value) => ({ value, label: t(`meals.types.${value}`), icon: MEAL_ICONS[value] }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('meals.description')}
        hint={t('meals.descriptionHint')}
      />
      <DateField
        label={t('meals.date')}
        max={laterDate(today, defaultValues.date)}
        value={date.value}
        error={formState.errors.date?.message}
        onChange={date.onChange}
      />
      <TimeField
        label={t('meals.time')}
        value={time.value}
        error={formState.errors.time?.message}
        onChange={time.onChange}
      />
      <MultiChoice
        label={t('meals.tags')}
        hint={t('meals.tagsHint')}
        options={MEAL_TAGS.map((value) => ({ value, label: t(`meals.tagNames.${value}`) }))}
        value={tags.value}
        onChange={tags.onChange}
      />
      <MealPhotoField photo={photo} />
      {meal && (
        <Button
          variant="dangerLink"
          icon="trash-can-outline"
          label={t('meals.delete')}
          onPress={async () => (await confirmMealDeletion(meal)) && leave()}
        />
      )}
    </Screen>
  );
};

export default MealForm;
