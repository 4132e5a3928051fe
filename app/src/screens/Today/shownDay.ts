import type { LocalDate } from '@protocol/core/calendar';

export interface ShownDay {
  date: LocalDate;
  today: LocalDate;
}
