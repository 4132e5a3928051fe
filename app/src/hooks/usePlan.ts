import { buildPlan, type Plan } from '@protocol/core/adherence';
import type { Page } from '../store/pageFiles';
import { recordsInPages } from '../store/pageRecords';
import { pageOfUndated } from '../store/series';
import { useOpenPage } from './usePages';

const NO_TASKS: Page = new Map();
const plans = new WeakMap<Page, Plan>();

/** Every version of every task. All screens share one plan until a task changes. */
export const usePlan = (): Plan => {
  const page = useOpenPage(pageOfUndated('tasks', '')) ?? NO_TASKS;
  const plan = plans.get(page) ?? buildPlan(recordsInPages('tasks', [page]));
  plans.set(page, plan);
  return plan;
};
