import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';
import { serverFailure } from '../../account/serverFailure';
import { verifyCode } from '../../api/signIn';
import { Button, FormTextField, Notice, Screen, Text, useHasLargeText } from '../../components';
import { deviceTimeZone } from '../../device/timeZone';
import { i18n } from '../../locales';
import { api } from '../../store';
import { sendCode, type SentCode } from './codeRequests';
import ResendButton from './ResendButton';
import { sendFailure } from './sendFailure';
import { useSigningIn } from './useSigningIn';

// A pasted code often brings spaces, a dash or the mail's words with it, and those have other numbers.
const codeIn = (text: string): string => (/(?:^|\D)(\d{6})(?!\d)/.exec(text)?.[1] ?? text).replace(/\D/g, '');

const codeForm = z.object({
  code: z
    .string()
    .overwrite((code) => codeIn(code.normalize('NFKC')))
    .regex(/^\d{6}$/, i18n.t('signIn.codeFormat')),
});

interface CodeStepProps extends SentCode {
  onResent: (sent: SentCode) => void;
  onBack: () => void;
}

const CodeStep = ({ email, sentAt, onResent, onBack }: CodeStepProps): ReactElement => {
  const { t } = useTranslation();
  const { enter } = useSigningIn();
  // Six large digits would not fit a narrow phone.
  const hasLargeText = useHasLargeText();
  const [wasResent, setWasResent] = useState(false);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });

  // Both steps are one screen, so Android's back gesture would otherwise leave the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return (): void => listening.remove();
  }, [onBack]);

  const submit = handleSubmit(async ({ code }) => {
    setWasResent(false);
    try {
      await enter(await verifyCode(api, email, code, deviceTimeZone()));
    } catch (error) {
      setError('code', { message: serverFailure(error) }, { shouldFocus: true });
    }
  });

  const resend = async (): Promise<void> => {
    try {
      onResent(await sendCode(email));
      reset();
      setWasResent(true);
    } catch (error) {
      setWasResent(false);
      setError('code', { message: sendFailure(error) });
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
        large={!hasLargeText}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      {wasResent && <Notice tone="good" message={t('signIn.resent')} />}
      <Text variant="detail" color="secondary">
        {t('signIn.noMail')}
      </Text>
      <ResendButton key={sentAt} sentAt={sentAt} onResend={resend} />
      <Button variant="link" label={t('signIn.otherAddress')} onPress={onBack} />
    </Screen>
  );
};

export default CodeStep;
