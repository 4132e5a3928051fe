import { zodResolver } from '@hookform/resolvers/zod';
import { emailField } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { z } from 'zod';
import { Button, FormTextField, Icon, Notice, Screen, Text, useHasLargeText } from '../../components';
import { colors } from '../../constants/theme';
import { useKeyboardHeight } from '../../device/keyboard';
import { passkeyDevice } from '../../device/passkey';
import { useSession } from '../../hooks/useSession';
import { sendCode, type SentCode } from './codeRequests';
import PasskeyButton from './PasskeyButton';
import { sendFailure } from './sendFailure';
import { styles } from './styles';
import { usePasskeySignIn } from './usePasskeySignIn';
import { useSigningIn } from './useSigningIn';

const ROOM_FOR_MARK = 660;
const ROOM_FOR_PASSKEY = 480;

const emailForm = z.object({ email: emailField });

interface EmailStepProps {
  email: string;
  onSent: (sent: SentCode) => void;
}

const EmailStep = ({ email: firstEmail, onSent }: EmailStepProps): ReactElement => {
  const { t } = useTranslation();
  const { account, wasDeleted } = useSession();
  // The field comes first: with large text or little height, the rest makes way.
  const hasLargeText = useHasLargeText();
  const height = useWindowDimensions().height - useKeyboardHeight();
  const isRoomy = !hasLargeText && height >= ROOM_FOR_PASSKEY;
  const attempt = usePasskeySignIn();
  const passkey = passkeyDevice.isSupported() && <PasskeyButton {...attempt} />;
  const { mayUse } = useSigningIn();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailForm),
    defaultValues: { email: firstEmail },
  });

  const submit = handleSubmit(async ({ email }) => {
    if (!(await mayUse(email))) return;
    try {
      onSent(await sendCode(email));
    } catch (error) {
      setError('email', { message: sendFailure(error) });
    }
  });

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <>
          <Button label={t('signIn.sendCode')} busy={formState.isSubmitting} onPress={submit} />
          {isRoomy && passkey}
        </>
      }
    >
      {account && <Notice message={t('signIn.expired')} />}
      {wasDeleted && <Notice tone="fair" message={t('signIn.accountDeleted')} />}
      {!account && !wasDeleted && isRoomy && (
        <View style={styles.brand}>
          {height >= ROOM_FOR_MARK && (
            <View style={styles.mark}>
              <Icon name="progress-check" size={52} color={colors.cyan} />
            </View>
          )}
          <Text variant="figure" centered>
            {t('common.appName')}
          </Text>
          <Text color="secondary" centered>
            {t('signIn.welcome')}
          </Text>
        </View>
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      {!isRoomy && passkey}
    </Screen>
  );
};

export default EmailStep;
