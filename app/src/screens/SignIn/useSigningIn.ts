import type { Grant } from '@protocol/core/records';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useUnsentCount } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { session } from '../../store';

interface SigningIn {
  /** Asks first if signing in with this address would erase another's unsent changes. */
  mayUse: (email: string) => Promise<boolean>;
  enter: (grant: Grant) => Promise<void>;
}

export const useSigningIn = (): SigningIn => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { account } = useSession();
  const unsent = useUnsentCount();
  return {
    mayUse: async (email) =>
      !account ||
      account.email === email ||
      unsent === 0 ||
      confirm({
        title: t('signIn.switchAccount.title'),
        message: t('signIn.switchAccount.message', { count: unsent, email: account.email }),
        confirmLabel: t('signIn.switchAccount.confirm'),
        destructive: true,
      }),
    enter: async (grant) => {
      await session.signIn(grant);
      // Any other account gets a fresh navigator, which starts at Today.
      if (grant.user.id === account?.id) navigation.goBack();
    },
  };
};
