import type { LocalDate } from '@protocol/core/calendar';
import { navigationRef } from './navigationRef';

/** Goes to the first page of the Today tab from anywhere. Without a date it shows today. */
export const openToday = (date?: LocalDate): void => {
  const page = { screen: 'Today', params: { date }, pop: true } as const;
  navigationRef.navigate('Tabs', { screen: 'TodayTab', params: page }, { pop: true });
};
