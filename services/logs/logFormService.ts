import { shallow } from 'zustand/vanilla/shallow';

import type { Database } from '../../database/connection';
import { type Log, logs, type UnsavedLogForm } from '../../database/schema/logs';
import type { Waypoint } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import type { LogFormValues, LogStatus } from '../../types/log';
import { createLogTime, getLogDay, type LogTime } from '../../utils/logTime';
import { UserFacingError } from '../errors';
import type { ServiceContext } from '../ServiceContext';
import { acceptsLogs } from '../sources/sourceStore';
import { findLog, hasSameContent, updateLog } from './logAttempts';
import { findLastLogText, getLogSubject, listLogsOfWaypoint, type LogSubject } from './logQueries';
import type { LogQueue } from './logQueue';
import { getPendingColumns, LOCAL_COLUMNS } from './sendRules';
import { deleteUnsavedForm, findUnsavedForm, storeUnsavedForm } from './unsavedForms';
import { updateWaypointFlags } from './waypointFlags';

export interface LogForm extends LogSubject {
  /** Chosen when the form opens, so that saving twice writes one log. */
  logId: string;
  /** Undefined for a new log. */
  log: Log | undefined;
  storageKey: string;
  savedValues: LogFormValues;
  unsavedValues: LogFormValues | null;
  hasOtherFind: boolean;
  lastLogText: string | null;
}

export interface LogFormService {
  /** Without logId, it continues the cache's one-tap draft if there is one. */
  open(waypointId: string, logId?: string): Promise<LogForm>;
  /** Stores values until the next save, or forgets them when they hold nothing to keep. */
  storeUnsaved(form: LogForm, values: LogFormValues): Promise<void>;
  save(form: LogForm, values: LogFormValues, options?: { isDraft?: boolean }): Promise<LogStatus>;
}

export function getFormTime({ timestamp, utcOffsetMinutes }: LogFormValues): LogTime {
  return { date: new Date(timestamp), utcOffsetMinutes };
}

/** True when saving the form queues the log. */
export function isSentOnSave({ log, source }: Pick<LogForm, 'log' | 'source'>): boolean {
  return log?.status === 'pending' || (log?.status !== 'sent' && acceptsLogs(source));
}

function getSavedValues(log: Log | undefined, isFound: boolean): LogFormValues {
  const { date, utcOffsetMinutes } = log ?? createLogTime(new Date());
  return {
    type: log?.type ?? (isFound ? 'note' : 'found'),
    timestamp: date.getTime(),
    utcOffsetMinutes,
    text: log?.text ?? '',
    favourite: log?.favourite ?? false,
    password: log?.password ?? '',
  };
}

/** A new log with nothing typed is not kept, because its date would be out of date at the next visit. */
function hasUnsavedInput({ log, savedValues }: LogForm, values: LogFormValues): boolean {
  return log ? !shallow(values, savedValues) : values.text !== '' || values.password !== '';
}

/** A Did not find from an earlier day is another visit. */
function isDraftOfThisVisit(log: Log): boolean {
  const isToday = getLogDay(log) === getLogDay(createLogTime(new Date()));
  return log.status === 'local' && log.text === '' && (log.type === 'found' || isToday);
}

/** Text typed before a one-tap draft joins the draft, which keeps the type and time of the visit. */
function getUnsavedValues({ key, formValues }: UnsavedLogForm, log: Log | undefined): LogFormValues {
  if (!log || key === log.id) return formValues;
  const { type, date, utcOffsetMinutes } = log;
  return { ...formValues, type, timestamp: date.getTime(), utcOffsetMinutes };
}

function hasOtherFind(waypoint: Waypoint, ownLogs: Log[], log: Log | undefined): boolean {
  // The flag that an import sets can stem from this very log, once it is sent.
  const hasImportedFind = waypoint.found && !waypoint.isFoundByLog && log?.status !== 'sent';
  return hasImportedFind || ownLogs.some((ownLog) => ownLog.type === 'found' && ownLog !== log);
}

function getDeliveryColumns(
  form: LogForm,
  current: Pick<LogForm, 'log' | 'source'>,
  isDraft: boolean,
): Partial<Log> {
  // The form's own state counts too: a log goes only where the form said that it would.
  const isQueued = !isDraft && isSentOnSave(form) && isSentOnSave(current);
  return isQueued ? getPendingColumns(current.log, form.source) : LOCAL_COLUMNS;
}

async function writeLog(transaction: Database, form: LogForm, values: LogFormValues, isDraft: boolean) {
  // The queue or a sign-out may have changed both since the form opened.
  const { source } = await getLogSubject(transaction, form.waypoint.id);
  const log = await findLog(transaction, form.logId);
  const content = {
    ...getFormTime(values),
    type: values.type,
    text: values.text,
    favourite: values.favourite && values.type === 'found',
    password: values.password,
  };
  const delivery: Partial<Log> =
    log?.status === 'sent'
      ? { hasUnsentEdit: log.hasUnsentEdit || !hasSameContent(log, { ...log, ...content }) }
      : getDeliveryColumns(form, { log, source }, isDraft);
  const columns = { ...content, ...delivery, status: delivery.status ?? 'sent' };

  if (log) await updateLog(transaction, log.id, columns);
  else await transaction.insert(logs).values({ ...columns, id: form.logId, waypointId: form.waypoint.id });
  await updateWaypointFlags(transaction, form.waypoint.id, log?.type ?? null, values.type);
  await deleteUnsavedForm(transaction, form.storageKey);
  return columns.status;
}

export function createLogFormService(context: ServiceContext, queue: LogQueue): LogFormService {
  const { database } = context;
  return {
    async open(waypointId, logId) {
      const subject = await getLogSubject(database, waypointId);
      const { waypoint } = subject;
      const ownLogs = await listLogsOfWaypoint(database, waypoint.id);
      const log = ownLogs.find((ownLog) => (logId ? ownLog.id === logId : isDraftOfThisVisit(ownLog)));
      if (logId && !log) throw new UserFacingError(t('logs.errors.logDeleted'));

      const isNewVisit = !log || isDraftOfThisVisit(log);
      const unsavedForm =
        (log && (await findUnsavedForm(database, log.id))) ??
        (isNewVisit ? await findUnsavedForm(database, waypoint.id) : undefined);
      const formLogId = log?.id ?? context.platform.createUuid();
      return {
        ...subject,
        logId: formLogId,
        log,
        storageKey: unsavedForm?.key ?? log?.id ?? waypoint.id,
        savedValues: getSavedValues(log, waypoint.found),
        unsavedValues: unsavedForm ? getUnsavedValues(unsavedForm, log) : null,
        hasOtherFind: hasOtherFind(waypoint, ownLogs, log),
        lastLogText: await findLastLogText(database, formLogId),
      };
    },

    async storeUnsaved(form, formValues) {
      if (!hasUnsavedInput(form, formValues)) return deleteUnsavedForm(database, form.storageKey);
      await storeUnsavedForm(database, { key: form.storageKey, waypointId: form.waypoint.id, formValues });
    },

    async save(form, values, { isDraft = false } = {}) {
      const status = await context.runTransaction((transaction) => {
        if (isDraft) queue.assertNotSending([form.logId]);
        return writeLog(transaction, form, values, isDraft);
      });
      context.changes.publish('logs', 'waypoints', 'lists');
      return status;
    },
  };
}
