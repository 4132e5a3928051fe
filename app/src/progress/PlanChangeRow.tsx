import type { PlanChange } from '@protocol/core/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, type IconName } from '../components';
import { useToday } from '../hooks/useToday';
import { changeInWords } from './planWords';

const ICONS: Record<PlanChange['type'], IconName> = {
  started: 'plus-circle-outline',
  changed: 'pencil-outline',
  paused: 'pause-circle-outline',
  resumed: 'play-circle-outline',
  stopped: 'stop-circle-outline',
  finished: 'flag-checkered',
};

interface PlanChangeRowProps {
  change: PlanChange;
  /** What the screen does not say already: the task, or the date. */
  subject: string;
  onPress?: () => void;
}

const PlanChangeRow = ({ change, subject, onPress }: PlanChangeRowProps): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const isToCome = change.date > today || (change.date === today && change.type === 'finished');
  return (
    <MenuRow
      icon={ICONS[change.type]}
      label={`${t(`history.${isToCome ? 'changesToCome' : 'changes'}.${change.type}`)}: ${subject}`}
      detail={changeInWords(t, change).join('\n')}
      onPress={onPress}
    />
  );
};

export default PlanChangeRow;
