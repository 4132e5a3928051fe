import type { Reading } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../components';
import AdviceSheet from './AdviceSheet';
import { adviceIn, useMark } from './useMark';
import { useTargets } from './useReadings';

/** The way back to a reading's advice, if it has any. */
const AdviceLink = ({ reading }: { reading: Reading }): ReactElement | null => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const advice = adviceIn(useMark(reading, useTargets()));
  if (!advice) return null;
  return (
    <>
      <MenuRow
        tone={advice.level === 'urgent' ? 'danger' : 'low'}
        label={t(`readings.advice.open.${reading.type}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AdviceSheet readings={[reading]} advice={[advice]} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default AdviceLink;
