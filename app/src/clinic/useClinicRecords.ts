import { instantOf } from '@protocol/core/calendar';
import { compareText, compareWords } from '@protocol/core/order';
import type { Assessment, CareTeamMember, Report } from '@protocol/core/records';
import { useMemo } from 'react';
import { useAllRecords } from '../hooks/useRecords';

/** The practitioner first, then by name. */
export const useTeamMembers = (): CareTeamMember[] | undefined =>
  useAllRecords('care-team')
    ?.slice()
    .sort((a, b) => Number(b.isPractitioner) - Number(a.isPractitioner) || compareWords(a.name, b.name));

/** Newest first. */
export const useAssessments = (): Assessment[] | undefined => {
  const results = useAllRecords('assessments');
  return useMemo(() => results?.slice().sort((a, b) => compareText(b.takenAt, a.takenAt)), [results]);
};

/** Newest first. */
export const useReports = (): Report[] | undefined =>
  useAllRecords('reports')
    ?.slice()
    .sort((a, b) => instantOf(b.publishedAt) - instantOf(a.publishedAt));
