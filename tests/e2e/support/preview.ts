import { SERVER_URL } from './addresses';

const BUNDLE_TIMEOUT_MS = 240_000;
const START_TIMEOUT_MS = 45_000;

export async function waitForApp(page) {
  await page.waitForFunction(() => window.findline?.navigationRef.isReady(), null, {
    timeout: START_TIMEOUT_MS,
  });
}

/** Loads the preview without waiting for the app. parameters become the URL's query. */
export async function loadPreview(page, parameters = {}) {
  // Metro's hot reload would restart the app whenever a source file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  const bundleResponse = page.waitForResponse(/index\.tsx\.bundle/, { timeout: BUNDLE_TIMEOUT_MS });
  await page.goto(`/?${new URLSearchParams({ api: SERVER_URL, ...parameters })}`, {
    timeout: BUNDLE_TIMEOUT_MS,
  });
  const bundle = await bundleResponse;
  if (!bundle.ok())
    throw new Error(`Metro could not build the preview: ${(await bundle.text()).slice(0, 1000)}`);
  // Expo's toast for logged errors would cover the buttons at the bottom.
  await page.addStyleTag({ content: '#error-toast, #error-overlay { display: none }' });
}

/** Opens the app with no data. */
export async function openApp(page, parameters = {}) {
  await loadPreview(page, parameters);
  await waitForApp(page);
}

export async function openScreen(page, name, parameters) {
  await page.evaluate(
    ([name, parameters]) => window.findline.navigationRef.navigate(name, parameters),
    [name, parameters],
  );
}

/** Imports content as a file through the services, and waits for the job to end. */
export async function importText(page, fileName, content) {
  await page.evaluate(
    async ([name, content]) => {
      const uri = URL.createObjectURL(new Blob([content]));
      const [job] = await window.findline.services.imports.importExternalFiles([{ name, uri }]);
      await job.finished;
    },
    [fileName, content],
  );
}

export async function findWaypointId(page, code) {
  return page.evaluate(async (code) => {
    const rows = await window.findline.services.context.runExclusive((driver) =>
      driver.execute('select id from waypoints where code = ?', [code]),
    );
    return rows[0][0];
  }, code);
}

/** Presses the visible control. Where several match, the last is the one on top. */
export async function press(page, name, role = 'button') {
  await page.getByRole(role, { name }).last().click();
}
