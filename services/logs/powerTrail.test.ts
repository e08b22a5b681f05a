import { eq } from 'drizzle-orm';

import { logs } from '../../database/schema/logs';
import { createConnectedServices, findLog, saveLog } from '../../tests/support/backend';
import { findWaypoint, insertWaypoint } from '../../tests/support/waypoints';
import { EMPTY_FILTER } from '../../types/filter';

let services, backend, trailIds;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 4, 2, 9, 0), doNotFake: ['setImmediate', 'nextTick'] });
  ({ services, backend } = await createConnectedServices());
  trailIds = [];
  for (const number of [1, 2, 3]) {
    const columns = { code: `GC1T0${number}`, name: `Towpath #${number}`, lat: 52 + number * number * 0.002 };
    trailIds.push(
      await insertWaypoint(services, {
        ...columns,
        owner: 'reedwarbler',
        size: number === 3 ? 'large' : 'micro',
      }),
    );
  }
});
afterEach(() => jest.useRealTimers());

async function walkTrail() {
  const logIds = [];
  for (const waypointId of trailIds) {
    logIds.push((await services.logs.logQuickly(waypointId, 'found')).logId);
    await jest.advanceTimersByTimeAsync(600_000);
  }
  return logIds;
}

async function sendLogs(selection) {
  const result = await services.logs.send(selection);
  await services.logs.waitUntilIdle();
  return result;
}

const getPostedTexts = () => backend.postedLogs.map((log) => log.text);
const findNextName = async (waypointId, filter = {}) =>
  (await services.logs.findNextTarget(waypointId, { ...EMPTY_FILTER, ...filter }))?.waypoint.name;

describe('one tap', () => {
  test('stores a local draft and posts nothing', async () => {
    const [logId] = await walkTrail();

    expect(await findLog(services, logId)).toMatchObject({ status: 'local', type: 'found', text: '' });
    expect(backend.postedLogs).toEqual([]);
  });

  test('repeated by accident stores one draft', async () => {
    await Promise.all([1, 2].map(() => services.logs.logQuickly(trailIds[0], 'found')));

    expect(await services.logs.listForWaypoint(trailIds[0])).toHaveLength(1);
  });

  test('marks a logged cache as found again after it left the Found list', async () => {
    await services.logs.logQuickly(trailIds[0], 'found');
    await services.lists.removeMembers('found', { waypointIds: [trailIds[0]] });

    await services.logs.logQuickly(trailIds[0], 'found');

    expect((await findWaypoint(services, 'GC1T01')).found).toBe(true);
  });

  test('is not undone after the user has started its text', async () => {
    const result = await services.logs.logQuickly(trailIds[0], 'found');
    const form = await services.logForms.open(trailIds[0]);
    await services.logForms.storeUnsaved(form, { ...form.savedValues, text: 'Half a sent' });

    await expect(services.logs.undoQuickLog(result)).rejects.toThrow('This log has your text now');
  });

  test('that is undone keeps an imported Did not find mark', async () => {
    const waypointId = await insertWaypoint(services, { didNotFind: true });

    await services.logs.undoQuickLog(await services.logs.logQuickly(waypointId, 'didNotFind'));

    expect((await findWaypoint(services, 'GC1AAAA')).didNotFind).toBe(true);
  });

  test('on Did not find marks the cache until it is undone', async () => {
    const result = await services.logs.logQuickly(trailIds[0], 'didNotFind');
    expect((await findWaypoint(services, 'GC1T01')).didNotFind).toBe(true);

    await services.logs.undoQuickLog(result);

    expect((await findWaypoint(services, 'GC1T01')).didNotFind).toBe(false);
  });
});

describe('the next target', () => {
  test('is the nearest unfound cache', async () => {
    await services.logs.logQuickly(trailIds[0], 'found');

    expect(await findNextName(trailIds[1])).toBe('Towpath #3');
  });

  test('matches the filter', async () => {
    expect(await findNextName(trailIds[0], { sizes: ['large'] })).toBe('Towpath #3');
  });

  test('is not a cache that was just searched for in vain', async () => {
    await services.logs.logQuickly(trailIds[0], 'didNotFind');

    expect(await findNextName(trailIds[1])).toBe('Towpath #3');
  });

  test('is not a plain waypoint', async () => {
    await insertWaypoint(services, { kind: 'plain', type: 'userPoint', code: 'CAR', lat: 52.002 });

    expect(await findNextName(trailIds[0])).toBe('Towpath #2');
  });
});

describe('a text for many drafts', () => {
  test('is filled in for each, with ascending find numbers', async () => {
    await services.logTemplates.setFindCount(2317);
    const logIds = await walkTrail();

    await services.logs.applyText(logIds, '{count}: {name} by {owner}, {date} {time}');
    await sendLogs({ logIds });

    expect(getPostedTexts()).toEqual([
      '2,318: Towpath #1 by reedwarbler, 2 May 2026 09:00',
      '2,319: Towpath #2 by reedwarbler, 2 May 2026 09:10',
      '2,320: Towpath #3 by reedwarbler, 2 May 2026 09:20',
    ]);
  });

  describe('when the user has started to write one of them', () => {
    let logIds;

    beforeEach(async () => {
      logIds = await walkTrail();
      const form = await services.logForms.open(trailIds[0]);
      await services.logForms.storeUnsaved(form, { ...form.savedValues, text: 'Half a sent' });
    });

    test('is not offered for that draft', async () => {
      expect(await services.logs.listDraftIds('found')).toEqual(logIds.slice(1));
    });

    test('is not posted in place of the user’s text', async () => {
      await services.logs.applyText(logIds, '{name}');
      await sendLogs({ logIds });

      expect(getPostedTexts()).toEqual(['Towpath #2', 'Towpath #3']);
    });
  });

  test('treats a cache’s name as text, and never uses the user’s own name for it', async () => {
    const waypointId = await insertWaypoint(services, { name: '$& {owner}', customName: 'Under the bench' });
    const { logId } = await services.logs.logQuickly(waypointId, 'found');

    await services.logs.applyText([logId], '{name} {unknown}');

    expect((await findLog(services, logId)).text).toBe('$& {owner} {unknown}');
  });

  test.each([
    [false, 'My own words'],
    [true, 'Shared'],
  ])(
    'with replacesExistingText %s leaves a written log with "%s"',
    async (replacesExistingText, expectedText) => {
      const logId = await saveLog(services, trailIds[0], { text: 'My own words', isDraft: true });

      await services.logs.applyText([logId], 'Shared', { replacesExistingText });

      expect((await findLog(services, logId)).text).toBe(expectedText);
    },
  );
});

describe('Send all', () => {
  test('skips drafts with no text', async () => {
    const logIds = await walkTrail();
    await services.logs.applyText([logIds[1]], 'Thanks');

    expect(await sendLogs({ group: 'local' })).toEqual({
      queuedCount: 1,
      incompleteCount: 2,
      unconnectedCount: 0,
    });
    expect(getPostedTexts()).toEqual(['Thanks']);
  });

  test('skips a find that lacks its password', async () => {
    const waypointId = await insertWaypoint(services, { details: { requiresPassword: true } });
    await saveLog(services, waypointId, { isDraft: true });

    expect(await sendLogs({ group: 'local' })).toMatchObject({ queuedCount: 0, incompleteCount: 1 });
  });

  test('skips a log whose source is not connected', async () => {
    await saveLog(services, await insertWaypoint(services, { code: 'GA1234', sourceId: 'gcAustralia' }));

    expect(await sendLogs({ group: 'local' })).toMatchObject({ queuedCount: 0, unconnectedCount: 1 });
  });

  test('skips an exported log, which the user can still select', async () => {
    const logId = await saveLog(services, trailIds[0], { isDraft: true });
    await services.context.database.update(logs).set({ exportedAt: new Date() }).where(eq(logs.id, logId));

    await sendLogs({ group: 'local' });
    expect(getPostedTexts()).toEqual([]);
    await sendLogs({ logIds: [logId] });
    expect(getPostedTexts()).toEqual(['Thanks']);
  });
});
