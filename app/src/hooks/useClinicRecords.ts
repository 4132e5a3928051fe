import { instantOf } from '@protocol/core/calendar';
import type { Assessment, CareTeamMember, Report } from '@protocol/core/records';
import { useMemo } from 'react';
import { useAllRecords } from './useRecords';

/** The practitioner first, then by name. */
export const useTeamMembers = (): CareTeamMember[] | undefined =>
  useAllRecords('care-team')
    ?.slice()
    .sort((a, b) => Number(b.isPractitioner) - Number(a.isPractitioner) || a.name.localeCompare(b.name));

/** Newest first. */
export const useAssessments = (): Assessment[] | undefined => {
  const results = useAllRecords('assessments');
  return useMemo(() => results?.slice().sort((a, b) => b.takenAt.localeCompare(a.takenAt)), [results]);
};

/** Newest first. */
export const useReports = (): Report[] | undefined =>
  useAllRecords('reports')
    ?.slice()
    .sort((a, b) => instantOf(b.publishedAt) - instantOf(a.publishedAt));
