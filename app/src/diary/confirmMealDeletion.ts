import type { Meal } from '@protocol/core/records';
import { confirm, trySaving } from '../components';
import { i18n } from '../locales';
import { replica } from '../store';

/** Asks, then deletes. Resolves to whether the meal is gone. */
export const confirmMealDeletion = async ({ id, description }: Meal): Promise<boolean> =>
  (await confirm({
    title: i18n.t('meals.deleteTitle'),
    message: i18n.t('meals.deleteMessage', { description }),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  })) && trySaving(() => replica.remove('meals', id));
