import { journalEntrySchema } from '@protocol/core/records';

export const errorIn = (field: 'title' | 'body', text: string | null | undefined): string | undefined =>
  journalEntrySchema.shape[field].safeParse(text ?? '').error?.issues[0]?.message;
