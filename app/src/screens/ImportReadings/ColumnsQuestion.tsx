import {
  CHOSEN_ROLES,
  lackOf,
  type ColumnRole,
  type FileColumn,
  type MeterFileAnswers,
} from '@protocol/core/meter-files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuRow, Notice, Pill, Screen, Section, Sheet, SingleChoice, Text } from '../../components';

interface ColumnsQuestionProps {
  columns: readonly FileColumn[];
  /** Why the reader asks. Without it, the patient chose to change the columns. */
  lacks?: string;
  /** The button that picks another file. */
  another?: ReactElement;
  onAnswer: (answers: MeterFileAnswers) => void;
}

/** The first column that looks like the date is offered as that, and likewise the time. */
const withSuggestions = (columns: readonly FileColumn[]): FileColumn[] =>
  columns.map((column) => {
    const { looksLike } = column;
    const isTaken = columns.some(({ role }) => role === looksLike);
    const isFirst = columns.find((other) => other.looksLike === looksLike) === column;
    return looksLike && isFirst && !isTaken ? { ...column, role: looksLike } : column;
  });

const ColumnsQuestion = ({ columns: found, lacks, another, onAnswer }: ColumnsQuestionProps): ReactElement => {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(() => (lacks ? withSuggestions(found) : found));
  const [open, setOpen] = useState<FileColumn>();
  const [hasTried, setHasTried] = useState(false);
  const lack = lackOf(columns);
  const samplesOf = ({ samples }: FileColumn): string =>
    samples.length > 0
      ? t('importing.columns.samples', { samples: samples.join(' · ') })
      : t('importing.columns.noSamples');
  const foundRole = found.find(({ name }) => name === open?.name)?.role ?? 'ignored';
  const roles = [...new Set<ColumnRole>([...CHOSEN_ROLES, foundRole, 'ignored'])];

  const choose = (role: ColumnRole): void => {
    setColumns(columns.map((column) => (column === open ? { ...column, role } : column)));
    setOpen(undefined);
  };
  const proceed = (): void => {
    setHasTried(true);
    const chosen = Object.fromEntries(columns.map(({ name, role }) => [name, role]));
    // A time or a unit that was given for other columns need not suit these.
    if (!lack) onAnswer({ columns: chosen, times: {}, unit: undefined });
  };

  return (
    <Screen title={t('importing.title')} footer={<Button label={t('importing.continue')} onPress={proceed} />}>
      <Section title={t('importing.columns.question')}>
        <Text color="secondary">{t(`importing.columns.${lacks === 'clear-time' ? 'unclearTime' : 'hint'}`)}</Text>
        {lack && <Notice tone={hasTried ? 'danger' : 'info'} message={t(`importing.columns.lacks.${lack}`)} />}
        {columns.map((column) => (
          <MenuRow
            key={column.name}
            label={column.name}
            detail={samplesOf(column)}
            under={
              <Pill tone={column.role === 'ignored' ? 'neutral' : 'info'} label={t(`importing.roles.${column.role}`)} />
            }
            onPress={() => setOpen(column)}
          />
        ))}
      </Section>
      {another}
      <Sheet visible={Boolean(open)} title={open?.name ?? ''} onClose={() => setOpen(undefined)}>
        {open && <Text color="secondary">{samplesOf(open)}</Text>}
        <SingleChoice
          label={t('importing.columns.holds')}
          options={roles.map((value) => ({ value, label: t(`importing.roles.${value}`) }))}
          value={open?.role}
          onChange={choose}
        />
      </Sheet>
    </Screen>
  );
};

export default ColumnsQuestion;
