import fs from 'node:fs';
import path from 'node:path';

import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { openNodeSqlDriver } from '../../dev/node/nodeSqlDriver';
import { createAppAdapters, openFromGlobalMenu, openScreen, press, renderApp } from '../support/app';
import { createTemporaryDirectory } from '../support/services';

function renderWithDatabase(filePath) {
  render(<App platform={createAppAdapters({ openDatabase: async () => openNodeSqlDriver(filePath) })} />);
}

describe('a database that cannot be opened', () => {
  let filePath;

  beforeEach(() => {
    filePath = path.join(createTemporaryDirectory(), 'findline.db');
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('shows the error screen and leaves the file unchanged', async () => {
    const content = 'This is not a database. '.repeat(100);
    fs.writeFileSync(filePath, content);

    renderWithDatabase(filePath);

    expect(await screen.findByText('Findline can’t open your data')).toBeOnTheScreen();
    expect(fs.readFileSync(filePath, 'utf8')).toBe(content);
  });

  test('asks for an update when a newer version wrote it', async () => {
    const driver = openNodeSqlDriver(filePath);
    await driver.executeScript('PRAGMA user_version = 9999');
    await driver.close();

    renderWithDatabase(filePath);

    expect(await screen.findByText(/saved by a newer version of Findline/)).toBeOnTheScreen();
  });

  test('opens on Try again once the cause is gone', async () => {
    fs.writeFileSync(filePath, 'This is not a database. '.repeat(100));
    renderWithDatabase(filePath);
    await screen.findByText('Findline can’t open your data');
    fs.rmSync(filePath);

    await press('Try again');

    expect(await screen.findByRole('button', { name: 'Main menu' })).toBeOnTheScreen();
  });
});

test('the global menu opens a screen', async () => {
  await renderApp();

  await openFromGlobalMenu('Settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a screen that crashes shows a message and a way back', async () => {
  await renderApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await openScreen('WaypointDetail', undefined);

  expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
