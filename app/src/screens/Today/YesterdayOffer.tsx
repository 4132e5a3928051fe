import { absenceOn } from '@protocol/core/adherence';
import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, trySaving } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { useAbsences } from '../../plan/usePlan';
import { useAdherenceIn } from '../../progress/useProgress';
import { replica } from '../../store';
import Prompt from './Prompt';

const ID = 'yesterday';

/** Either answer ends the offer, on every device. */
const YesterdayOffer = ({
  today,
  onShow,
}: {
  today: LocalDate;
  onShow: (date: LocalDate) => void;
}): ReactElement | null => {
  const { t } = useTranslation();
  const date = shiftDate(today, -1);
  const [answered, absences] = [useRecord('acknowledgements', ID), useAbsences()];
  const day = useAdherenceIn({ from: date, to: date })?.days[0];
  const count = day ? day.due - day.done - day.skipped : 0;
  if (count === 0 || answered === undefined || !absences) return null;
  if ((answered?.date ?? '') >= date || absenceOn(absences, date)) return null;
  const answer = (): unknown => trySaving(() => replica.save('acknowledgements', { id: ID, date }));
  return (
    <Prompt tone="info" icon="history" message={t('today.yesterday.line', { count })}>
      <Button
        variant="link"
        label={t('today.yesterday.fillIn')}
        onPress={() => {
          answer();
          onShow(date);
        }}
      />
      <IconButton icon="close" color="secondary" label={t('today.yesterday.decline')} onPress={answer} />
    </Prompt>
  );
};

export default YesterdayOffer;
