import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requestCode, verifyCode } from '../../api/signIn';
import { Button, FormTextField, Notice, Screen, Text } from '../../components';
import { deviceTimeZone } from '../../device/timeZone';
import { useSession } from '../../hooks/useSession';
import { i18n } from '../../locales';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { api, session } from '../../store';
import { failureMessage } from './failureMessage';
import ResendButton from './ResendButton';

// A pasted code often brings spaces with it.
const codeForm = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, i18n.t('signIn.codeFormat')),
});

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

const CodeStep = ({ email, onBack }: CodeStepProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { account } = useSession();
  const [wasResent, setWasResent] = useState(false);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(async ({ code }) => {
    setWasResent(false);
    try {
      const grant = await verifyCode(api, email, code, deviceTimeZone());
      await session.signIn(grant);
      // Any other account gets a fresh navigator, which starts at Today.
      if (grant.user.id === account?.id) navigation.goBack();
    } catch (error) {
      setError('code', { message: failureMessage(error) }, { shouldFocus: true });
    }
  });

  const resend = async (): Promise<boolean> => {
    try {
      await requestCode(api, email);
      reset();
      setWasResent(true);
      return true;
    } catch (error) {
      setWasResent(false);
      setError('code', { message: failureMessage(error) });
      return false;
    }
  };

  return (
    <Screen
      title={t('signIn.title')}
      onBack={onBack}
      footer={<Button label={t('signIn.submit')} busy={formState.isSubmitting} onPress={submit} />}
    >
      <Text>{t('signIn.codeSent', { email })}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('signIn.code')}
        large
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      {wasResent && <Notice tone="good" message={t('signIn.resent')} />}
      <ResendButton onResend={resend} />
      <Button variant="link" label={t('signIn.otherAddress')} onPress={onBack} />
    </Screen>
  );
};

export default CodeStep;
