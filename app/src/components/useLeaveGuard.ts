import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { hideNews } from './banner';
import { confirm } from './ConfirmHost';

/**
 * Asks before Back, a swipe or Android's back button drops unsaved input.
 * Returns a function that leaves without asking, for after a save or a delete.
 */
export const useLeaveGuard = (hasUnsavedInput: boolean): (() => void) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finished = useRef(false);
  // An earlier form's "Saved" would stand above this one's Save, and seem to be about it.
  useEffect(hideNews, []);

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

  // A browser's own Back leaves the page, and only the browser can ask about that.
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedInput) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedInput]);

  return (): void => {
    finished.current = true;
    navigation.goBack();
  };
};
