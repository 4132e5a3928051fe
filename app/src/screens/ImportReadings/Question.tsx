import { yearOf } from '@protocol/core/calendar';
import { DATE_ORDERS } from '@protocol/core/csv';
import { EVERYONE, HALVES_OF_DAY, type MeterFileAnswers, type MeterFileQuestion } from '@protocol/core/meter-files';
import { LIMITS, UNITS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Section, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatFullDate, formatShortDate } from '../../locales/format';

const HINTS = { unit: 'hint', dateOrder: 'hint', year: 'yearHint' } as const;

interface QuestionProps {
  question: Exclude<MeterFileQuestion, { about: 'columns' | 'times' }>;
  onAnswer: (answers: MeterFileAnswers) => void;
}

/** A question that one tap answers. It shows what each answer would make of one value from the file. */
const Question = ({ question, onAnswer }: QuestionProps): ReactElement => {
  const { t } = useTranslation();
  const thisYear = yearOf(useToday());

  const choices = (): { label: string; answers: MeterFileAnswers }[] => {
    switch (question.about) {
      case 'sheet':
        return question.sheets.map((sheet) => ({ label: sheet, answers: { sheet } }));
      case 'unit':
        return UNITS.map((unit) => ({ label: `${question.text} ${unit}`, answers: { unit } }));
      case 'year':
        return Array.from({ length: thisYear - yearOf(LIMITS.firstDate) + 1 }, (_, back) => ({
          label: String(thisYear - back),
          answers: { year: thisYear - back },
        }));
      case 'halfOfDay':
        return HALVES_OF_DAY.map((halfOfDay) => ({
          label: t(`importing.questions.halves.${halfOfDay}`),
          answers: { halfOfDay },
        }));
      case 'person':
        return [
          ...question.names.map((name) => ({
            label: t('importing.questions.only', { name }),
            answers: { person: name },
          })),
          { label: t('importing.questions.everyone'), answers: { person: EVERYONE } },
        ];
      case 'dateOrder':
        return DATE_ORDERS.map((dateOrder) => ({
          label: t(`importing.${dateOrder}`, {
            date: (question.hasYear ? formatFullDate : formatShortDate)(question.dates[dateOrder]),
          }),
          answers: { dateOrder },
        }));
    }
  };

  return (
    <Section title={t(`importing.questions.${question.about}`)}>
      {question.about === 'person' && (
        <Text color="secondary">{t('importing.questions.personHint', { column: question.column })}</Text>
      )}
      {question.about === 'halfOfDay' && (
        <Text color="secondary">{t('importing.questions.halfOfDayHint', { times: question.examples.join(', ') })}</Text>
      )}
      {'line' in question && question.about !== 'halfOfDay' && (
        <Text color="secondary">
          {t(`importing.questions.${HINTS[question.about]}`, { line: question.line, text: question.text })}
        </Text>
      )}
      {choices().map(({ label, answers }) => (
        <MenuRow key={label} label={label} onPress={() => onAnswer(answers)} />
      ))}
    </Section>
  );
};

export default Question;
