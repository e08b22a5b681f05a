import { useInfiniteQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import type { Job } from '../../database/schema/jobs';
import { isJobActive, type JobRecordCounts, type JobReport, type ReportRecord } from '../../services/jobs';
import type { JobRecordKind } from '../../types/job';
import { useServiceQuery } from '../useServiceQuery';
import { useServices } from '../useServices';

const RECORD_PAGE_SIZE = 30;

export function useJobReport(jobId: string): UseQueryResult<JobReport | null> {
  return useServiceQuery({
    key: ['jobs', 'report', jobId],
    topics: ['jobs'],
    load: (services) => services.jobs.getReport(jobId),
  });
}

/** A finished job's records never change, so they are counted once. An active job has no counts. */
export function useJobRecordCounts(job: Job): JobRecordCounts {
  const { data } = useServiceQuery({
    key: ['jobs', 'recordCounts', job.id],
    topics: [],
    load: (services) => services.jobs.countRecords(job.id),
    isEnabled: !isJobActive(job),
  });
  return data ?? {};
}

export function useJobRecords(jobId: string, kind: JobRecordKind): UseInfiniteQueryResult<ReportRecord[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['jobs', 'records', jobId, kind],
    queryFn: ({ pageParam }) =>
      services.jobs.listRecords(jobId, kind, { afterId: pageParam, limit: RECORD_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.at(-1)?.id,
    select: ({ pages }) => pages.flat(),
    meta: { topics: ['waypoints'] },
  });
}
