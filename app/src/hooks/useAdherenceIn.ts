import { adherenceIn, type Adherence } from '@protocol/core/adherence';
import type { DateRange } from '@protocol/core/calendar';
import { useFigure } from './useProgress';

/** The same figures as `GET /adherence`. Undefined while they are being read. */
export const useAdherenceIn = (range: DateRange): Adherence | undefined => useFigure(range, adherenceIn);
