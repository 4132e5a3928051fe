import { likelyTimeOf, type MeterFileAnswers, type TimeSlot } from '@protocol/core/meter-files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Section, Text, TimeField } from '../../components';

interface TimesQuestionProps {
  slots: readonly TimeSlot[];
  onAnswer: (answers: MeterFileAnswers) => void;
  onColumns: () => void;
}

const TimesQuestion = ({ slots, onAnswer, onColumns }: TimesQuestionProps): ReactElement => {
  const { t } = useTranslation();
  const [times, setTimes] = useState(() => Object.fromEntries(slots.map(({ name }) => [name, likelyTimeOf(name)])));

  const labelOf = (slot: TimeSlot): string => {
    const columns = slot.columns.join(', ');
    const isShared = slots.some((other) => other !== slot && other.columns.join(', ') === columns);
    return isShared && slot.name
      ? t('importing.questions.timeOfPart', { columns, part: slot.name })
      : t('importing.questions.timeOf', { columns });
  };

  return (
    <Screen
      title={t('importing.title')}
      footer={<Button label={t('importing.continue')} onPress={() => onAnswer({ times })} />}
    >
      <Section title={t('importing.questions.times')}>
        <Text color="secondary">{t('importing.questions.timesHint')}</Text>
      </Section>
      {slots.map((slot) => (
        <TimeField
          key={slot.name}
          label={labelOf(slot)}
          value={times[slot.name] ?? ''}
          onChange={(time) => setTimes({ ...times, [slot.name]: time })}
        />
      ))}
      <Button variant="link" label={t('importing.questions.timeIsInFile')} onPress={onColumns} />
    </Screen>
  );
};

export default TimesQuestion;
