import type { LocalDate } from '@protocol/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Sheet } from '../../components';

interface DateSheetProps {
  date: LocalDate;
  onChoose: (date: LocalDate) => void;
  onClose: () => void;
}

const DateSheet = ({ date, onChoose, onClose }: DateSheetProps): ReactElement => {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(date);
  const choose = (): void => {
    onClose();
    onChoose(draft);
  };
  return (
    <Sheet
      visible
      title={t('today.goToDate')}
      onClose={onClose}
      footer={<Button label={t('today.showDay')} onPress={choose} />}
    >
      <DateField label={t('today.date')} value={draft} onChange={setDraft} />
    </Sheet>
  );
};

export default DateSheet;
