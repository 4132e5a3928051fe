import { zodResolver } from '@hookform/resolvers/zod';
import { emailField } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { requestCode } from '../../api/signIn';
import { Button, confirm, FormTextField, Icon, Notice, Screen, Text } from '../../components';
import { colors } from '../../constants/theme';
import { useTextScale } from '../../device/textSize';
import { useSession } from '../../hooks/useSession';
import { useUnsentCount } from '../../hooks/useSyncStatus';
import { api } from '../../store';
import { failureMessage } from './failureMessage';
import { styles } from './styles';

const emailForm = z.object({ email: emailField });

interface EmailStepProps {
  email: string;
  onSent: (email: string) => void;
}

const EmailStep = ({ email: firstEmail, onSent }: EmailStepProps): ReactElement => {
  const { t } = useTranslation();
  const { account } = useSession();
  // With very large text the welcome would push the field off the screen.
  const hasRoomForWelcome = useTextScale() < 1.5;
  const unsent = useUnsentCount();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailForm),
    defaultValues: { email: firstEmail },
  });

  const mayUse = async (email: string): Promise<boolean> =>
    !account ||
    account.email === email ||
    unsent === 0 ||
    confirm({
      title: t('signIn.switchAccount.title'),
      message: t('signIn.switchAccount.message', { count: unsent, email: account.email }),
      confirmLabel: t('signIn.switchAccount.confirm'),
      destructive: true,
    });

  const submit = handleSubmit(async ({ email }) => {
    if (!(await mayUse(email))) return;
    try {
      await requestCode(api, email);
      onSent(email);
    } catch (error) {
      setError('email', { message: failureMessage(error) });
    }
  });

  return (
    <Screen
      title={t('signIn.title')}
      footer={<Button label={t('signIn.sendCode')} busy={formState.isSubmitting} onPress={submit} />}
    >
      {account && <Notice message={t('signIn.expired')} />}
      {!account && hasRoomForWelcome && (
        <View style={styles.brand}>
          <View style={styles.mark}>
            <Icon name="progress-check" size={52} color={colors.cyan} />
          </View>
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
    </Screen>
  );
};

export default EmailStep;
