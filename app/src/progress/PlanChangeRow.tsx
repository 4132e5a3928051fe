import type { PlanChange, PlanField } from '@protocol/core/progress';
import type { Task } from '@protocol/core/records';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, type IconName } from '../components';
import { describeRepeat } from '../plan/describeRepeat';

const ICONS: Record<PlanChange['type'], IconName> = {
  started: 'plus-circle-outline',
  changed: 'pencil-outline',
  paused: 'pause-circle-outline',
  resumed: 'play-circle-outline',
  stopped: 'stop-circle-outline',
};

const fieldInWords = (t: TFunction, task: Task, field: PlanField): string => {
  if (field === 'kind') return t(`tasks.kinds.${task.kind}`);
  if (field === 'slot') return t(`tasks.slots.${task.slot}`);
  return field === 'repeatDays' ? describeRepeat(task.repeatDays) : task[field] || t('history.none');
};

interface PlanChangeRowProps {
  change: PlanChange;
  /** What the screen does not say already: the task, or the date. */
  subject: string;
  onPress?: () => void;
}

const PlanChangeRow = ({
  change: { type, task, before, fields },
  subject,
  onPress,
}: PlanChangeRowProps): ReactElement => {
  const { t } = useTranslation();
  const detail = before
    ? fields
        .map((field) =>
          t('history.fromTo', {
            field: t(`history.fields.${field}`),
            before: fieldInWords(t, before, field),
            after: fieldInWords(t, task, field),
          }),
        )
        .join('\n')
    : [task.dose, fieldInWords(t, task, 'slot'), fieldInWords(t, task, 'repeatDays')].filter(Boolean).join(' · ');
  return (
    <MenuRow
      icon={ICONS[type]}
      label={`${t(`history.changes.${type}`)}: ${subject}`}
      detail={detail}
      onPress={onPress}
    />
  );
};

export default PlanChangeRow;
