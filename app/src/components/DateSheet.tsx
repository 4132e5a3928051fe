import type { DateRange, LocalDate } from '@protocol/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import { DateField } from './PickerField';
import Sheet from './Sheet';

interface DateSheetProps {
  title: string;
  confirmLabel: string;
  date: LocalDate;
  within?: DateRange;
  onChoose: (date: LocalDate) => void;
  onClose: () => void;
}

const DateSheet = ({ title, confirmLabel, date, within, onChoose, onClose }: DateSheetProps): ReactElement => {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(date);
  const choose = (): void => {
    onClose();
    onChoose(draft);
  };
  return (
    <Sheet visible title={title} onClose={onClose} footer={<Button label={confirmLabel} onPress={choose} />}>
      <DateField label={t('today.date')} value={draft} min={within?.from} max={within?.to} onChange={setDraft} />
    </Sheet>
  );
};

export default DateSheet;
