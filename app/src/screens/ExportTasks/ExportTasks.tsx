import { laterDate, shiftDate, type DateRange } from '@protocol/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Notice, Screen, Text } from '../../components';
import { usePlanStart } from '../../hooks/useProgress';
import { useTaskExport } from '../../hooks/useTaskExport';
import { useToday } from '../../hooks/useToday';

const USUAL_DAYS = 90;

const ExportTasks = (): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const start = usePlanStart();
  const exportRange = useTaskExport();
  const [range, setRange] = useState({ from: laterDate(start, shiftDate(today, 1 - USUAL_DAYS)), to: today });
  const [state, setState] = useState<'ready' | 'busy' | 'empty' | 'failed'>('ready');
  const isBackwards = range.to < range.from;

  const change = (ends: Partial<DateRange>): void => {
    setRange({ ...range, ...ends });
    setState('ready');
  };
  const share = (): void => {
    setState('busy');
    exportRange(range).then(
      (hadTasks) => setState(hadTasks ? 'ready' : 'empty'),
      () => setState('failed'),
    );
  };

  return (
    <Screen
      title={t('history.export.title')}
      footer={
        <Button
          icon="export-variant"
          label={t('history.export.share')}
          busy={state === 'busy'}
          disabled={isBackwards}
          onPress={share}
        />
      }
    >
      <Text color="secondary">{t('history.export.hint')}</Text>
      <DateField
        label={t('history.export.from')}
        value={range.from}
        max={today}
        onChange={(from) => change({ from })}
      />
      <DateField
        label={t('history.export.to')}
        value={range.to}
        max={today}
        error={isBackwards ? t('history.export.backwards') : undefined}
        onChange={(to) => change({ to })}
      />
      {state === 'empty' && <Notice message={t('history.export.empty')} />}
      {state === 'failed' && <Notice tone="danger" message={t('history.export.failed')} />}
    </Screen>
  );
};

export default ExportTasks;
