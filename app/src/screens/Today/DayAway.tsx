import { absenceOn } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { AWAY_ICONS } from '../../constants/symbols';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAbsences } from '../../plan/usePlan';
import { describeAbsence } from '../../plan/wording';
import Prompt from './Prompt';

/** Says why the day is marked as away, if it is. */
export const AwayPrompt = ({ date }: { date: LocalDate }): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const absence = absenceOn(useAbsences() ?? [], date);
  if (!absence) return null;
  const reason = describeAbsence(absence);
  return (
    <Prompt
      tone="info"
      icon={AWAY_ICONS[absence.reason]}
      message={t(absence.silenceReminders ? 'today.away.silent' : 'today.away.line', { reason })}
    >
      <Button
        variant="link"
        label={t('today.away.edit')}
        onPress={() => navigation.navigate('DaysAwayEditor', { id: absence.id })}
      />
    </Prompt>
  );
};

export const MarkAwayButton = ({ date }: { date: LocalDate }): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (absenceOn(useAbsences() ?? [], date)) return null;
  return (
    <Button
      variant="link"
      icon="bag-suitcase-outline"
      label={t('today.away.add')}
      onPress={() => navigation.navigate('DaysAwayEditor', { date })}
    />
  );
};
