import fs from 'node:fs';
import path from 'node:path';

import { createNodeAdapters } from '../../dev/node/createNodeAdapters';
import { readStoredText, restoreBackup } from '../../tests/support/backups';
import { createTemporaryDirectory, createTestServices, getFixturePath } from '../../tests/support/services';
import { findWaypoint } from '../../tests/support/waypoints';

// dev/scripts/createFormatFixture.ts writes one directory for each released schema version.
describe.each(fs.readdirSync(getFixturePath('formats')))('format %s', (version) => {
  async function expectFixtureData(services) {
    expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({
      pin: 'red',
      found: true,
      correctedLat: 52.38,
      note: 'Twelve windows',
    });
    expect(await services.logs.listForWaypoint('cache')).toMatchObject([{ text: 'Thanks', status: 'local' }]);
    expect(await services.lists.list()).toContainEqual(expect.objectContaining({ name: 'Weekend trip' }));
    expect(await services.files.list()).toMatchObject([{ name: 'park.kml', overlay: { pointCount: 1 } }]);
    expect(await services.settings.get()).toMatchObject({ circleColour: '#FF0000' });
  }

  test('its database opens', async () => {
    const storageDirectory = createTemporaryDirectory();
    fs.copyFileSync(
      getFixturePath(`formats/${version}/findline.db`),
      path.join(storageDirectory, 'findline.db'),
    );

    await expectFixtureData(await createTestServices(createNodeAdapters(storageDirectory)));
  });

  test('its backup restores', async () => {
    const services = await createTestServices();

    await restoreBackup(services, getFixturePath(`formats/${version}/backup.findline`));

    await expectFixtureData(services);
    expect(await readStoredText(services, (await services.files.list())[0].path)).toContain('<Placemark>');
  });
});
