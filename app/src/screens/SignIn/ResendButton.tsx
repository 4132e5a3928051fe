import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { RESEND_AFTER_MS } from './codeRequests';

const WAIT_SECONDS = RESEND_AFTER_MS / 1000;

const ResendButton = ({ sentAt, onResend }: { sentAt: number; onResend: () => Promise<void> }): ReactElement => {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  const [busy, setBusy] = useState(false);
  // Counted from the clock, because timers stop while the patient is in the mail app.
  const seconds = Math.min(WAIT_SECONDS, WAIT_SECONDS - Math.floor((now - sentAt) / 1000));
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 500);
    return (): void => clearInterval(timer);
  }, [isWaiting]);

  const resend = async (): Promise<void> => {
    setBusy(true);
    await onResend();
    setBusy(false);
  };

  return (
    <Button
      variant="secondary"
      label={isWaiting ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      disabled={isWaiting}
      busy={busy}
      onPress={resend}
    />
  );
};

export default ResendButton;
