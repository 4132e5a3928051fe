import { isFresh, type Advice } from '@protocol/core/readings';
import type { Reading } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClinicConfig } from '../clinic/useClinicConfig';
import { useTeamMembers } from '../clinic/useClinicRecords';
import { Button, Notice, Sheet, Text } from '../components';
import { openDialer } from '../device/contact';
import { formatAsEntered, formatMeasuredAt } from '../locales/formatReading';
import { clock } from '../store';

interface AdviceSheetProps {
  readings: readonly Reading[];
  /** The most serious first. */
  advice: readonly Advice[];
  onMistyped?: () => void;
  onClose: () => void;
}

const AdviceSheet = ({ readings, advice, onMistyped, onClose }: AdviceSheetProps): ReactElement => {
  const { t } = useTranslation();
  const [failedNumber, setFailedNumber] = useState<string>();
  const [openedAt] = useState(() => clock.now());
  const emergencyNumber = useClinicConfig()?.emergencyNumber;
  const member = useTeamMembers()?.find(({ phone }) => phone);
  const level = advice[0]?.level ?? 'retest';
  const past = readings.some((reading) => isFresh(reading, openedAt)) ? undefined : readings[0];

  const callButton = (name: string, phone: string, variant: 'danger' | 'primary' | 'secondary'): ReactElement => (
    <Button
      icon="phone"
      variant={variant}
      label={t('readings.advice.call', { name })}
      onPress={() => openDialer(phone).catch(() => setFailedNumber(phone))}
    />
  );
  const callEmergency =
    level === 'urgent' && !past && emergencyNumber ? callButton(emergencyNumber, emergencyNumber, 'danger') : null;
  const callTeam = member?.phone
    ? callButton(member.name, member.phone, callEmergency ? 'secondary' : 'primary')
    : null;

  return (
    <Sheet
      visible
      isGrave
      title={t(past ? 'readings.advice.past.title' : `readings.advice.${level}`)}
      onClose={onClose}
      footer={
        <>
          {callEmergency ?? callTeam}
          <Button variant="secondary" label={t('readings.advice.understood')} onPress={onClose} />
        </>
      }
    >
      {!!failedNumber && <Notice tone="danger" message={t('readings.advice.callFailed', { phone: failedNumber })} />}
      {past && <Text>{t('readings.advice.past.intro', { when: formatMeasuredAt(past) })}</Text>}
      <Notice
        tone={level === 'urgent' ? 'danger' : 'fair'}
        title={advice.map(({ cause }) => t(`readings.advice.causes.${cause}`)).join(' ')}
        message={t(`readings.advice.steps.${level}`)}
      />
      <Text color="secondary">{t('readings.advice.saved', { values: readings.map(formatAsEntered).join(', ') })}</Text>
      {onMistyped && advice.some(({ cause }) => cause === 'high-ketones') && (
        <Text color="secondary">{t('readings.advice.bloodOnly')}</Text>
      )}
      {onMistyped && (
        <Button variant="secondary" icon="pencil-outline" label={t('readings.advice.mistyped')} onPress={onMistyped} />
      )}
      {callEmergency && callTeam}
    </Sheet>
  );
};

export default AdviceSheet;
