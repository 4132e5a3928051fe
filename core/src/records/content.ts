import { z } from 'zod';
import { commonFields, livedTimeField, optionalText, requiredText } from './fields';

export const CONTENT_CATEGORIES = ['guide', 'recipe', 'resource', 'townhall'] as const;

const bodyBlockSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['heading', 'paragraph', 'tip']), text: requiredText(5000) }),
  z.object({ type: z.enum(['list', 'ingredients', 'steps']), items: z.array(requiredText(1000)).min(1).max(100) }),
]);

export const contentSchema = z.object({
  ...commonFields,
  category: z.enum(CONTENT_CATEGORIES),
  title: requiredText(200),
  summary: optionalText(1000).default(''),
  publishedAt: livedTimeField,
  tags: z.array(requiredText(40)).max(20).default([]),
  bodyBlocks: z.array(bodyBlockSchema).max(200).default([]),
  mediaUrl: requiredText(2000).nullish(),
  audioUrl: requiredText(2000).nullish(),
  durationSec: z.int().min(0).nullish(),
});

export type ContentItem = z.output<typeof contentSchema>;
export type BodyBlock = z.output<typeof bodyBlockSchema>;
