import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import type { Job } from '../../database/schema/jobs';
import { t } from '../../locales/i18n';
import type { Tone } from '../../style/colours';
import type { JobRecordKind } from '../../types/job';
import type { IconName } from '../ui/Icon';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const RECORD_APPEARANCES: Record<JobRecordKind, Appearance> = {
  failed: { icon: 'error-outline', tone: 'danger' },
  moved: { icon: 'moving', tone: 'warning' },
  disabled: { icon: 'pause-circle-outline', tone: 'neutral' },
  archived: { icon: 'archive', tone: 'neutral' },
  missing: { icon: 'search-off', tone: 'neutral' },
  new: { icon: 'add-location-alt', tone: 'success' },
};

export function getJobAppearance({ kind, state, error }: Job): Appearance {
  switch (state) {
    case 'queued':
      return { icon: 'schedule', tone: 'neutral' };
    case 'running':
      return { icon: kind === 'download' ? 'cloud-download' : 'file-open', tone: 'primary' };
    case 'failed':
      return { icon: 'error-outline', tone: 'danger' };
    case 'cancelled':
      return { icon: 'block', tone: 'neutral' };
    case 'done':
      if (error) return { icon: 'warning-amber', tone: 'warning' };
      return { icon: kind === 'download' ? 'cloud-download' : 'check', tone: 'success' };
  }
}

export function formatJobTime(date: Date): string {
  const time = format(date, 'HH:mm');
  if (isToday(date)) return t('jobs.today', { time });
  if (isYesterday(date)) return t('jobs.yesterday', { time });
  return format(date, isThisYear(date) ? 'd MMM HH:mm' : 'd MMM yyyy');
}

/** A paged download cannot know its total, and reports no progress. */
export function getKnownProgress({ kind, progress }: Job): number | null {
  return kind === 'download' && progress === 0 ? null : progress;
}

export function formatJobState(job: Job): string {
  if (job.state === 'queued') return t('jobs.states.queued');
  if (job.state !== 'running') return t(`jobs.states.${job.state}`, { time: formatJobTime(job.createdAt) });
  if (getKnownProgress(job) === null) return t('jobs.states.downloading');
  const percent = Math.floor(job.progress * 100);
  return t(job.kind === 'download' ? 'jobs.states.downloadingPercent' : 'jobs.states.importing', { percent });
}

/** Counts that are all zero are shown only where they can still rise, or are the job's whole result. */
export function hasVisibleCounts(job: Job): boolean {
  if (job.added + job.updated > 0) return true;
  if (job.summary) return false;
  if (job.failed > 0) return true;
  return job.state === 'running' ? job.kind === 'import' : job.state === 'done' && !job.error;
}
