import { DATE_ORDERS } from '@protocol/core/csv';
import type { MeterFileAnswers, MeterFileQuestion } from '@protocol/core/meter-files';
import { UNITS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Section, Text } from '../../components';
import { formatFullDate } from '../../locales/format';

interface QuestionProps {
  question: MeterFileQuestion;
  onAnswer: (answers: MeterFileAnswers) => void;
}

/** Shows what each answer would make of one value from the file. */
const Question = ({ question, onAnswer }: QuestionProps): ReactElement => {
  const { t } = useTranslation();
  const { line, text } = question;
  const choices =
    question.about === 'unit'
      ? UNITS.map((unit) => ({ label: `${text} ${unit}`, answers: { unit } }))
      : DATE_ORDERS.map((dateOrder) => ({
          label: t(`readingFiles.import.${dateOrder}`, { date: formatFullDate(question.dates[dateOrder]) }),
          answers: { dateOrder },
        }));
  return (
    <Section title={t(`readingFiles.import.questions.${question.about}`)}>
      <Text color="secondary">{t('readingFiles.import.questions.hint', { line, text })}</Text>
      {choices.map(({ label, answers }) => (
        <MenuRow key={label} label={label} onPress={() => onAnswer(answers)} />
      ))}
    </Section>
  );
};

export default Question;
