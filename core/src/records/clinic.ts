import { z } from 'zod';
import { commonFields, dateField, emailField, livedTimeField, requiredText } from './fields';

export const ASSESSMENT_TESTS = ['cns_vital_signs', 'aq21', 'moca'] as const;
export type AssessmentTest = (typeof ASSESSMENT_TESTS)[number];

export const HIGHEST_SCORES: Record<AssessmentTest, number> = { cns_vital_signs: 200, aq21: 27, moca: 30 };

const PHONE = /^(\+?[\d(][\d ()./-]{2,30}?)(?:[ ,;]*(?:ext(?:ension)?[.:=]?|x|#|,) ?(\d{1,8}))?$/i;

/** For a `tel:` address. A comma makes the dialer wait before the extension, and "(0)" is for calls within a country. */
export const dialledNumber = (phone: string): string => {
  const [, number = phone, extension] = PHONE.exec(phone) ?? [];
  const digits = number.replace(/^((?:\+|00)[\d .-]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return extension ? `${digits},${extension}` : digits;
};

export const reportSchema = z.object({
  ...commonFields,
  type: z.enum(['treatment', 'prevention']),
  title: requiredText(200),
  publishedAt: livedTimeField,
  isCurrent: z.boolean().describe('If the clinic leaves it out, a new report is current unless a later one exists'),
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
    .max(60)
    .regex(PHONE, 'Write a number such as +1 202 555 0100, with any extension as "ext. 12"')
    .nullish(),
  email: emailField.nullish(),
});

export type Report = z.output<typeof reportSchema>;
export type Assessment = z.output<typeof assessmentSchema>;
export type CareTeamMember = z.output<typeof careTeamMemberSchema>;
