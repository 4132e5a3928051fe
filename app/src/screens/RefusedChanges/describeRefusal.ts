import type { Plan } from '@protocol/core/adherence';
import { splitDatedId } from '@protocol/core/records';
import { dayOfRow } from '@protocol/core/sync';
import { i18n } from '../../locales';
import { sync } from '../../locales/en/sync';
import { formatMediumDate } from '../../locales/format';
import type { Refusal } from '../../store';

const TELLING_FIELDS = ['title', 'description', 'value', 'unit'];

const hasName = (collection: string): collection is keyof typeof sync.refused.kinds => collection in sync.refused.kinds;

/** Enough of a refused record for the patient to recognise it. */
export const describeRefusal = (
  { write: { collection, id, fields } }: Refusal,
  plan: Plan,
): { title: string; detail: string } => {
  const kind = i18n.t(`sync.refused.kinds.${hasName(collection) ? collection : 'other'}`);
  const taskTitle = collection === 'completions' ? plan.get(splitDatedId(id).taskId)?.at(-1)?.title : undefined;
  if (!fields) return { title: i18n.t('sync.refused.removal', { kind }), detail: taskTitle ?? '' };
  const name = taskTitle ?? TELLING_FIELDS.flatMap((field) => fields[field] ?? []).join(' ');
  const day = dayOfRow(collection, id, fields);
  return { title: kind, detail: [name, day && formatMediumDate(day)].filter(Boolean).join(' · ') };
};
