import type { Reading } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen, showBanner } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/types';
import AdviceSheet from '../../readings/AdviceSheet';
import ReadingForm from '../ReadingEntry/ReadingForm';
import type { Outcome } from '../ReadingEntry/submitReadings';

const ReadingEditor = ({ route }: RouteProps<'ReadingEditor'>): ReactElement => {
  const { t } = useTranslation();
  const stored = useRecord('readings', route.params.id);
  // The form keeps the reading as it was opened, while a save moves it between months or a delete removes it.
  const [opened, setOpened] = useState<{ reading: Reading; retries: number }>();
  const [advised, setAdvised] = useState<Outcome & { leave: () => void }>();
  if (stored && !opened) setOpened({ reading: stored, retries: 0 });

  if (!opened) {
    return (
      <Screen title={t('readings.editor.title', { count: 1 })}>
        {stored === null ? <EmptyState icon="water-off" message={t('readings.editor.gone')} /> : <Loading />}
      </Screen>
    );
  }

  const { reading, retries } = opened;
  const finish = (outcome: Outcome, leave: () => void): void => {
    if (outcome.advice.length > 0) return setAdvised({ ...outcome, leave });
    showBanner({ tone: 'good', message: t('readings.editor.saved') });
    leave();
  };

  const retry = (): void => {
    setOpened({ reading: advised?.saved[0] ?? reading, retries: retries + 1 });
    setAdvised(undefined);
  };

  const close = (): void => {
    setAdvised(undefined);
    advised?.leave();
  };

  return (
    <>
      <ReadingForm
        key={retries}
        opening={{ type: reading.type, stored: [reading], isMistyped: retries > 0 }}
        onSaved={finish}
      />
      {advised && <AdviceSheet readings={advised.saved} advice={advised.advice} onMistyped={retry} onClose={close} />}
    </>
  );
};

export default ReadingEditor;
