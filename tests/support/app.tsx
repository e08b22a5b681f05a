import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { useDialogStore } from '../../contexts/dialogStore';
import { closeGlobalMenu } from '../../contexts/globalMenuStore';
import { navigationRef } from '../../contexts/navigationRef';
import { useSnackbarStore } from '../../contexts/snackbarStore';
import { createMapboxAdapter } from '../../platform/native/map';
import { NativeDateTimePicker } from '../../platform/native/NativeDateTimePicker';
import { addCleanup, createTestAdapters } from './services';

/** The Node adapters, with the phone's own map and date picker components. */
export function createAppAdapters(overrides = {}) {
  return createTestAdapters({
    map: createMapboxAdapter('pk.test'),
    DateTimePicker: NativeDateTimePicker,
    ...overrides,
  });
}

/** Unmounts the app and waits for its services to stop. renderApp with the same adapters is then a restart. */
export async function closeApp() {
  cleanup();
  await new Promise((resolve) => setTimeout(resolve, 20));
  closeGlobalMenu();
  useDialogStore.setState({ request: null });
  useSnackbarStore.setState({ message: null });
}

/** Renders the whole app and returns its services. `services.platform` holds the fakes' controls. */
export async function renderApp(platform = createAppAdapters()) {
  const onReady = jest.fn();
  addCleanup(closeApp);
  render(<App platform={platform} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { ...onReady.mock.calls[0][0], platform };
}

/** Waits for the control, then presses it. Where several match, the last is the one on top. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function enterText(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(fields.at(-1), text));
}

export async function openFromGlobalMenu(title) {
  await press('Main menu');
  await press(new RegExp(`^${title}`));
}

export async function openScreen(name, parameters) {
  await act(async () => navigationRef.navigate(name, parameters));
}
