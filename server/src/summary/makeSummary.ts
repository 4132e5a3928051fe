import type { DateRange } from '@protocol/core/calendar';
import type { RecordStore } from '../records/recordStore';
import { addFirstPage } from './firstPage';
import { gatherSummary } from './gatherSummary';
import { addLists } from './lists';
import { Sheet } from './pdf/sheet';
import { isolated } from './pdf/typesetting';
import { addPlan } from './planPages';
import { rangeText } from './wording';

/** The visit summary, as a PDF. */
export const makeSummary = async (
  records: RecordStore,
  email: string,
  range: DateRange,
  now: number,
): Promise<Buffer> => {
  const summary = await gatherSummary(records, email, range, now);
  const sheet = new Sheet(`Visit summary, ${rangeText(range)}`);
  addFirstPage(sheet, summary);
  addPlan(sheet, summary);
  addLists(sheet, summary);
  return sheet.finish(`${isolated(summary.name || email)} · Visit summary, ${rangeText(range)}`);
};
