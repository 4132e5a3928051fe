import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from './ConfirmHost';

/**
 * Asks before Back, a swipe or Android's back button drops unsaved input.
 * Returns a function that leaves without asking, for after a save or a delete.
 */
export const useLeaveGuard = (hasUnsavedInput: boolean): (() => void) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finished = useRef(false);

  const askToLeave = (): Promise<boolean> =>
    confirm({
      title: t('common.leaveForm.title'),
      message: t('common.leaveForm.message'),
      confirmLabel: t('common.leaveForm.confirm'),
      cancelLabel: t('common.leaveForm.cancel'),
      destructive: true,
    });

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (finished.current || (await askToLeave())) navigation.dispatch(data.action);
  });

  return (): void => {
    finished.current = true;
    navigation.goBack();
  };
};
