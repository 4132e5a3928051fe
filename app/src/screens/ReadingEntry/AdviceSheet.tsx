import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '../../components';
import { openDialer } from '../../device/contact';
import { useAllRecords } from '../../hooks/useRecords';
import { formatAsEntered } from '../../locales/formatReading';
import type { Outcome } from './submitReadings';

const AdviceSheet = ({ saved, advice, onClose }: Outcome & { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const reachable = useAllRecords('care-team')?.filter(({ phone }) => phone) ?? [];
  const { name = '', phone } = reachable.find(({ isPractitioner }) => isPractitioner) ?? reachable[0] ?? {};
  const level = advice[0]?.level ?? 'retest';

  const buttons = (
    <>
      {!!phone && (
        <Button
          icon="phone"
          label={t('readings.advice.call', { name })}
          onPress={() => openDialer(phone).catch(() => setHasCallFailed(true))}
        />
      )}
      <Button variant="secondary" label={t('readings.advice.understood')} onPress={onClose} />
    </>
  );

  return (
    <Sheet visible isGrave title={t(`readings.advice.${level}`)} onClose={onClose} footer={buttons}>
      <Notice
        tone={level === 'urgent' ? 'danger' : 'fair'}
        title={advice.map(({ cause }) => t(`readings.advice.causes.${cause}`)).join(' ')}
        message={t(`readings.advice.steps.${level}`)}
      />
      <Text color="secondary">{t('readings.advice.saved', { values: saved.map(formatAsEntered).join(', ') })}</Text>
      {hasCallFailed && !!phone && <Notice tone="danger" message={t('readings.advice.callFailed', { phone })} />}
    </Sheet>
  );
};

export default AdviceSheet;
