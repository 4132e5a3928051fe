import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';

const WAIT_SECONDS = 30;

/** `onResend` resolves to whether a code was sent, which starts the wait again. */
const ResendButton = ({ onResend }: { onResend: () => Promise<boolean> }): ReactElement => {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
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
    if (await onResend()) setSentAt(Date.now());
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
