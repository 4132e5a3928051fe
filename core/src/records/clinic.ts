import { z } from 'zod';
import { commonFields, dateField, emailField, livedTimeField, requiredText } from './fields';

export const ASSESSMENT_TESTS = ['cns_vital_signs', 'aq21', 'moca'] as const;
export type AssessmentTest = (typeof ASSESSMENT_TESTS)[number];

const HIGHEST_SCORES: Record<AssessmentTest, number> = { cns_vital_signs: 200, aq21: 27, moca: 30 };

export const reportSchema = z.object({
  ...commonFields,
  type: z.enum(['treatment', 'prevention']),
  title: requiredText(200),
  publishedAt: livedTimeField,
  isCurrent: z.boolean(),
  filePath: requiredText(300),
});

export const assessmentSchema = z
  .object({
    ...commonFields,
    test: z.enum(ASSESSMENT_TESTS),
    score: z.number().min(0),
    takenAt: dateField,
    subscores: z.record(requiredText(80), z.number()).nullish(),
  })
  .refine(({ test, score }) => score <= HIGHEST_SCORES[test], {
    path: ['score'],
    error: 'Above the highest score of this test',
  });

export const careTeamMemberSchema = z.object({
  ...commonFields,
  name: requiredText(120),
  role: requiredText(120),
  isPractitioner: z.boolean().default(false),
  phone: z
    .string()
    .trim()
    .regex(/^\+?[\d(][\d ().-]{2,30}$/, 'Use digits, with an optional + and spaces, dots, dashes or brackets')
    .nullish(),
  email: emailField.nullish(),
});

export type Report = z.output<typeof reportSchema>;
export type Assessment = z.output<typeof assessmentSchema>;
export type CareTeamMember = z.output<typeof careTeamMemberSchema>;
