import { clockTimeOf, livedTimeAt, MINUTE_MS, type LocalDate } from '@protocol/core/calendar';
import { periodAt, type Period } from '@protocol/core/today';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { msSinceLastTap } from '../../components/taps';
import { useFromClock } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { clock } from '../../store';

const HANDS_OFF_MS = MINUTE_MS / 2;
const LONG_ABSENCE_MS = MINUTE_MS;

const periodIn = (now: number, zone: string): Period => periodAt(clockTimeOf(livedTimeAt(now, zone)));

/** One sitting with Today. The routines keep the shape that they had when it began. */
export interface Visit {
  id: number;
  today: LocalDate;
  period: Period;
}

/** A visit ends when the patient leaves the app for a while, or when the next routine begins and no finger is near. */
export const useVisit = (today: LocalDate): Visit => {
  const { timezone } = useUser();
  const period = useFromClock((now) => periodIn(now, timezone));
  const [visit, setVisit] = useState<Visit>({ id: 0, today, period });
  // At once, or the new day would open on its evening.
  if (visit.today !== today) setVisit({ id: visit.id + 1, today, period });

  useEffect(() => {
    const begin = (): void => setVisit((last) => ({ ...last, id: last.id + 1, period }));
    let timer: ReturnType<typeof setTimeout> | undefined;
    const beginOnceIdle = (): void => {
      const wait = HANDS_OFF_MS - msSinceLastTap();
      if (wait > 0) timer = setTimeout(beginOnceIdle, wait);
      else begin();
    };
    if (period !== visit.period) beginOnceIdle();
    return (): void => clearTimeout(timer);
  }, [period, visit.period]);

  useEffect(() => {
    let leftAt = Infinity;
    const changes = AppState.addEventListener('change', (state) => {
      const now = clock.now();
      if (state === 'active' && now - leftAt >= LONG_ABSENCE_MS) {
        setVisit((last) => ({ ...last, id: last.id + 1, period: periodIn(now, timezone) }));
      }
      leftAt = state === 'active' ? Infinity : Math.min(leftAt, now);
    });
    return (): void => changes.remove();
  }, [timezone]);

  return visit;
};
