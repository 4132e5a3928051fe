import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverFailure } from '../../account/serverFailure';
import { verifyPasskey } from '../../api/passkeys';
import { dropGrant } from '../../api/signIn';
import { useAnnouncement } from '../../components';
import { passkeyDevice } from '../../device/passkey';
import { api } from '../../store';
import { useSigningIn } from './useSigningIn';

export interface PasskeyAttempt {
  isBusy: boolean;
  problem: string | undefined;
  onPress: () => Promise<void>;
}

export const usePasskeySignIn = (): PasskeyAttempt => {
  const { t } = useTranslation();
  const { mayUse, enter } = useSigningIn();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  useAnnouncement(problem);

  /** Gives what went wrong, if anything did. */
  const signIn = async (): Promise<string | void> => {
    const address = passkeyDevice.betterAddress;
    if (address) return t('passkeys.betterAddress', { address });
    const grant = await verifyPasskey(api, passkeyDevice);
    if (typeof grant === 'string') return t(grant === 'failed' ? 'passkeys.signIn.failed' : 'passkeys.signIn.notUsed');
    // Only now is it known whose passkey this is.
    return (await mayUse(grant.user.email)) ? enter(grant) : dropGrant(api, grant);
  };

  const onPress = async (): Promise<void> => {
    setIsBusy(true);
    setProblem(undefined);
    const outcome = await signIn().catch((error: unknown) => serverFailure(error, t('passkeys.signIn.refused')));
    setProblem(outcome ?? undefined);
    setIsBusy(false);
  };

  return { isBusy, problem, onPress };
};
