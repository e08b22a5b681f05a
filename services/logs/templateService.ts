import { eq, sql } from 'drizzle-orm';

import { type LogTemplate, logTemplates } from '../../database/schema/logs';
import { t } from '../../locales/i18n';
import type { ServiceContext } from '../ServiceContext';
import { readStoredValue, writeStoredValue } from '../settings/storedValues';
import {
  countAllFinds,
  countStoredFinds,
  fillTemplate,
  type TemplateVisit,
  UNSTORED_FIND_COUNT_KEY,
} from './templateText';

const SEEDED_KEY = 'hasSeededLogTemplates';
const SHARED_TEXT_KEY = 'sharedLogText';
const STARTER_TEMPLATES = ['find', 'series', 'didNotFind'] as const;

export interface LogTemplateService {
  list(): Promise<LogTemplate[]>;
  /** Creates the template when it has no id. */
  save(template: Omit<LogTemplate, 'id'> & { id?: string }): Promise<void>;
  remove(templateId: string): Promise<void>;
  fill(text: string, visit: TemplateVisit): Promise<string>;
  getFindCount(): Promise<number>;
  /** For a user whose finds are not all stored. Later finds count on from findCount. */
  setFindCount(findCount: number): Promise<void>;
  /** The text that the user last typed for many logs at once. */
  getSharedText(): Promise<string>;
  storeSharedText(text: string): Promise<void>;
}

export function createLogTemplateService(context: ServiceContext): LogTemplateService {
  const { database, changes, platform } = context;

  context.onStart(() =>
    context.runTransaction(async (transaction) => {
      if (await readStoredValue(transaction, SEEDED_KEY)) return;
      const rows = STARTER_TEMPLATES.map((id) => ({
        id,
        name: t(`logs.starterTemplates.${id}.name`),
        text: t(`logs.starterTemplates.${id}.text`),
      }));
      await transaction.insert(logTemplates).values(rows).onConflictDoNothing();
      await writeStoredValue(transaction, SEEDED_KEY, true);
    }),
  );

  return {
    list: () =>
      database
        .select()
        .from(logTemplates)
        .orderBy(sql`rowid`),

    async save({ id = platform.createUuid(), name, text }) {
      await database
        .insert(logTemplates)
        .values({ id, name, text })
        .onConflictDoUpdate({ target: logTemplates.id, set: { name, text } });
      changes.publish('logTemplates');
    },

    async remove(templateId) {
      await database.delete(logTemplates).where(eq(logTemplates.id, templateId));
      changes.publish('logTemplates');
    },

    fill: async (text, visit) => fillTemplate(database, text, visit, await countAllFinds(database)),

    getFindCount: () => countAllFinds(database),

    async setFindCount(findCount) {
      await writeStoredValue(
        database,
        UNSTORED_FIND_COUNT_KEY,
        findCount - (await countStoredFinds(database)),
      );
      changes.publish('logTemplates');
    },

    getSharedText: async () => String((await readStoredValue(database, SHARED_TEXT_KEY)) ?? ''),
    storeSharedText: (text) => writeStoredValue(database, SHARED_TEXT_KEY, text),
  };
}
