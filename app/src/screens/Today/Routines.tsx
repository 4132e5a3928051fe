import { dueInEvening, type DayTask } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { SLOTS, type Slot } from '@protocol/core/records';
import { inOrderOfTime, isInRoutine, isLongDay, placeOf } from '@protocol/core/today';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { SLOT_ICONS } from '../../constants/symbols';
import { useUser } from '../../hooks/useUser';
import { formatLongDate, formatWeekday } from '../../locales/format';
import { useDayTasks } from '../../plan/usePlan';
import Routine from './Routine';
import type { ShownDay } from './shownDay';
import type { OpenOptions } from './TaskRow';

interface RoutinesProps extends ShownDay {
  items: readonly DayTask[];
  /** Until 04:00, the day whose evening is still going on. */
  lastNight?: LocalDate;
  /** Undefined on another day, and before 04:00. */
  current?: Slot;
  onOptions: OpenOptions;
  firstOpenRef: Ref<View>;
}

const LastNight = (day: Omit<RoutinesProps, 'items'>): ReactElement | null => {
  const { t } = useTranslation();
  const [ofDay, user] = [useDayTasks(day.date), useUser()];
  const items = useMemo(() => inOrderOfTime(dueInEvening(ofDay ?? []), user), [ofDay, user]);
  if (items.length === 0) return null;
  const hint = t('today.lastNightHint', { date: formatLongDate(day.date) });
  return <Routine {...day} {...{ hint, items }} mayFold title={t('today.lastNight')} icon="sleep" place="current" />;
};

const Routines = ({ items, lastNight, current, ...shared }: RoutinesProps): ReactElement => {
  const { t } = useTranslation();
  const user = useUser();
  const isToday = shared.date === shared.today;
  const mayFold = isLongDay(items);
  const weekday = lastNight ? formatWeekday(shared.date) : '';
  const { routines, others } = useMemo(() => {
    const listed = inOrderOfTime(items.filter(isInRoutine), user);
    return {
      routines: SLOTS.map((slot) => ({ slot, ofSlot: listed.filter(({ task }) => task.slot === slot) })),
      others: items.filter((item) => !isInRoutine(item)),
    };
  }, [items, user]);
  return (
    <>
      {/* For those doses that day is not over, so they are still to do. */}
      {lastNight && <LastNight {...shared} date={lastNight} today={lastNight} />}
      {routines.map(
        ({ slot, ofSlot }) =>
          ofSlot.length > 0 && (
            <Routine
              key={slot}
              {...shared}
              title={t(`tasks.slots.${slot}`)}
              icon={SLOT_ICONS[slot]}
              hint={lastNight && slot === 'evening' ? t('today.comingEvening', { weekday }) : undefined}
              items={ofSlot}
              place={isToday ? placeOf(slot, current) : undefined}
              mayFold={mayFold}
              hasCurrentDoses={routines.some((each) => each.slot === current && each.ofSlot.length > 0)}
            />
          ),
      )}
      {others.length > 0 && (
        <Routine {...shared} title={t('today.notScheduled')} icon="calendar-blank-outline" items={others} />
      )}
    </>
  );
};

export default Routines;
