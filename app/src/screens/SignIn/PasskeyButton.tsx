import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../components';
import type { PasskeyAttempt } from './usePasskeySignIn';

const PasskeyButton = ({ isBusy, problem, onPress }: PasskeyAttempt): ReactElement => {
  const { t } = useTranslation();
  return (
    <View>
      {!!problem && (
        <Text role="alert" variant="detail" centered>
          {problem}
        </Text>
      )}
      <Button variant="link" icon="fingerprint" label={t('passkeys.signIn.action')} busy={isBusy} onPress={onPress} />
      {!problem && (
        <Text variant="detail" color="secondary" centered>
          {t('passkeys.signIn.hint')}
        </Text>
      )}
    </View>
  );
};

export default PasskeyButton;
