import { compareText } from '@protocol/core/order';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PartlyDownloaded } from '../../account/Download';
import { Button, EmptyState, ListScreen, MenuRow } from '../../components';
import { AWAY_ICONS } from '../../constants/symbols';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAbsences } from '../../plan/usePlan';
import { describeAbsence, describeAwayDates } from '../../plan/wording';

const DaysAway = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const absences = useAbsences();
  return (
    <ListScreen
      title={t('tasks.away.title')}
      footer={<Button icon="plus" label={t('tasks.away.add')} onPress={() => navigation.navigate('DaysAwayEditor')} />}
      data={[...(absences ?? [])].sort((a, b) => compareText(b.from, a.from))}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={absences && <EmptyState icon="bag-suitcase-outline" message={t('tasks.away.empty')} />}
      renderItem={({ item: absence }) => (
        <MenuRow
          icon={AWAY_ICONS[absence.reason]}
          label={describeAbsence(absence)}
          detail={[describeAwayDates(absence), absence.silenceReminders && t('tasks.away.silenced'), absence.note]
            .filter(Boolean)
            .join('\n')}
          onPress={() => navigation.navigate('DaysAwayEditor', { id: absence.id })}
        />
      )}
    >
      <PartlyDownloaded />
    </ListScreen>
  );
};

export default DaysAway;
