import type { Reading, ReadingType } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, Screen } from '../../components';
import { useLocalValue } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/types';
import AdviceSheet from '../../readings/AdviceSheet';
import { MEASURES_BOTH } from '../../readings/recording';
import { useWallTime } from '../../readings/useReadings';
import type { Opening } from './draft';
import ReadingForm from './ReadingForm';
import ReadingResult from './ReadingResult';
import RecentReadings from './RecentReadings';
import type { Outcome } from './submitReadings';

/** The form, then its result, from which the same readings can be changed or another added. */
const ReadingEntry = ({ route: { params } }: RouteProps<'ReadingEntry'>): ReactElement => {
  const { t } = useTranslation();
  const now = useWallTime();
  const measuresBoth = useLocalValue<boolean>(MEASURES_BOTH);
  const [opening, setOpening] = useState<Opening>({
    type: params.type,
    when: params.date ? { ...now, date: params.date } : null,
  });
  const [outcome, setOutcome] = useState<Outcome>();

  const open = (next: Opening): void => {
    setOpening(next);
    setOutcome(undefined);
  };

  if (measuresBoth === undefined) {
    return (
      <Screen title={t('readings.title')}>
        <Loading />
      </Screen>
    );
  }

  if (!outcome) {
    return (
      <ReadingForm opening={{ ...opening, withOther: !!measuresBoth }} onSaved={setOutcome}>
        {!opening.stored && <RecentReadings firstType={opening.type} />}
      </ReadingForm>
    );
  }

  const { saved, advice, when } = outcome;
  const type: ReadingType = saved[0]?.type ?? opening.type;
  const change = (stored: Reading[], isMistyped?: boolean): void => open({ type, stored, isMistyped });
  // The form puts the cursor in its first field.
  const suspect = advice[0]?.cause.includes('ketones') ? 'ketone' : 'glucose';
  const suspectFirst = [...saved].sort((a, b) => Number(b.type === suspect) - Number(a.type === suspect));
  return (
    <ReadingResult
      ids={saved.map(({ id }) => id)}
      onChange={change}
      // Someone who is copying an earlier day's readings is still on that day.
      onAnother={() => open({ type, when: when && when.date < now.date ? when : null })}
    >
      <RecentReadings firstType={type} />
      {advice.length > 0 && (
        <AdviceSheet
          readings={saved}
          advice={advice}
          onMistyped={() => change(suspectFirst, true)}
          onClose={() => setOutcome({ ...outcome, advice: [] })}
        />
      )}
    </ReadingResult>
  );
};

export default ReadingEntry;
