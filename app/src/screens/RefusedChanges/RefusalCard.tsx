import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, Card, confirm, Text, trySaving } from '../../components';
import { usePlan } from '../../plan/usePlan';
import { replica, type Refusal } from '../../store';
import { describeRefusal } from './describeRefusal';
import { styles } from './styles';

const RefusalCard = ({ refusal }: { refusal: Refusal }): ReactElement => {
  const { t } = useTranslation();
  const { title, detail } = describeRefusal(refusal, usePlan());
  // The server begins with the field's name in its own terms, such as "eatenAt: ".
  const reason = refusal.reason.replace(/^[\w.]+: /, '');

  const discard = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('sync.refused.discardTitle'),
      message: t('sync.refused.discardMessage'),
      confirmLabel: t('sync.refused.discardConfirm'),
      destructive: true,
    });
    if (agreed) await trySaving(() => replica.discardRefused(refusal));
  };

  return (
    <Card aria-label={`${title} ${detail}`}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {!!detail && <Text color="secondary">{detail}</Text>}
        <Text color="fair" aria-live="polite">
          {refusal.isRetrying ? t('sync.refused.retrying') : t('sync.refused.reason', { reason })}
        </Text>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.tryAgain')}
          disabled={refusal.isRetrying}
          onPress={() => trySaving(() => replica.retryRefused(refusal))}
        />
        <Button
          variant="dangerLink"
          label={t('sync.refused.discard')}
          disabled={refusal.isRetrying}
          onPress={discard}
        />
      </ButtonRow>
    </Card>
  );
};

export default RefusalCard;
