import { hasFarApartReminders } from '@protocol/core/adherence';
import { MOST_DOSES, SLOTS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormTextField, IconButton, Notice, Section, SingleChoice } from '../../components';
import { SLOT_ICONS } from '../../constants/symbols';
import { useUser } from '../../hooks/useUser';
import { usePlan } from '../../plan/usePlan';
import ReminderNotice from '../../reminders/ReminderNotice';
import { movedReminders, nextDose, splitDose, usualTimesIn, type UsualTimes } from './doseValues';
import type { DoseValues, FormControl } from './formValues';
import ReminderTimes from './ReminderTimes';
import { styles } from './styles';

const ANSWERS = ['several', 'one'] as const;

interface DoseProps {
  control: FormControl;
  index: number;
  usualTimes: UsualTimes;
  onSplit: () => void;
}

const Dose = ({ control, index, usualTimes, onSplit }: DoseProps): ReactElement => {
  const { t } = useTranslation();
  const [kind, repeat] = useWatch({ control, name: ['kind', 'repeat'] });
  const slot = useController({ control, name: `doses.${index}.slot` }).field;
  const times = useController({ control, name: `doses.${index}.reminderTimes` }).field;
  const answer = useController({ control, name: `doses.${index}.isOneDose` });
  return (
    <View style={styles.group}>
      {kind === 'supplement' && (
        <FormTextField
          control={control}
          name={`doses.${index}.dose`}
          label={t('tasks.dose')}
          hint={t('tasks.doseHint')}
        />
      )}
      {repeat !== 'as-needed' && (
        <>
          <SingleChoice
            tiles
            label={t('tasks.slot')}
            options={SLOTS.map((value) => ({ value, label: t(`tasks.slots.${value}`), icon: SLOT_ICONS[value] }))}
            value={slot.value}
            onChange={(to) => {
              times.onChange(movedReminders({ slot: slot.value, reminderTimes: times.value }, to, usualTimes));
              slot.onChange(to);
            }}
          />
          <ReminderTimes times={times.value} usualTime={usualTimes[slot.value]} onChange={times.onChange} />
          {hasFarApartReminders(times.value) && (
            <SingleChoice
              label={t(`tasks.doses.${kind}.ask`)}
              error={answer.fieldState.error?.message}
              options={ANSWERS.map((value) => ({ value, label: t(`tasks.question.${kind}.${value}`) }))}
              value={answer.field.value ? 'one' : undefined}
              onChange={(chosen) => (chosen === 'one' ? answer.field.onChange(true) : onSplit())}
            />
          )}
        </>
      )}
    </View>
  );
};

/** Each dose's amount, routine and reminders. */
const DoseFields = ({ control }: { control: FormControl }): ReactElement => {
  const { t } = useTranslation();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'doses' });
  const [kind, repeat, doses] = useWatch({ control, name: ['kind', 'repeat', 'doses'] });
  const common = usualTimesIn(usePlan());
  const { morningReminder, middayReminder, eveningReminder } = useUser();
  const usualTimes: UsualTimes = {
    morning: morningReminder ?? common.morning,
    midday: middayReminder ?? common.midday,
    evening: eveningReminder ?? common.evening,
  };
  const shown = repeat === 'as-needed' ? fields.slice(0, 1) : fields;
  const split = (index: number): void =>
    replace(doses.flatMap((dose, at): DoseValues[] => (at === index ? splitDose(dose) : [dose])));
  return (
    <>
      {shown.map(({ id }, index) => {
        const number = index + 1;
        const dose = (
          <Dose key={id} control={control} index={index} usualTimes={usualTimes} onSplit={() => split(index)} />
        );
        return shown.length === 1 ? (
          dose
        ) : (
          <Section
            key={id}
            title={t(`tasks.doses.${kind}.name`, { number })}
            trailing={
              <IconButton
                icon="trash-can-outline"
                color="danger"
                label={t(`tasks.doses.${kind}.remove`, { number })}
                onPress={() => remove(index)}
              />
            }
          >
            {dose}
          </Section>
        );
      })}
      {repeat !== 'as-needed' && doses.some(({ reminderTimes }) => reminderTimes.length > 0) && (
        <ReminderNotice isWanted />
      )}
      {fields.length > MOST_DOSES && <Notice tone="danger" message={t('tasks.tooManyDoses', { most: MOST_DOSES })} />}
      {repeat !== 'as-needed' && fields.length < MOST_DOSES && (
        <Button
          variant="secondary"
          icon="plus"
          label={t(`tasks.doses.${kind}.add`)}
          onPress={() => append(nextDose(doses, usualTimes), { shouldFocus: false })}
        />
      )}
    </>
  );
};

export default DoseFields;
