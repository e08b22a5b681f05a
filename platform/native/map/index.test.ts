import { NativeModules } from 'react-native';

import { createMapboxAdapter } from '.';

const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;

beforeEach(() => jest.clearAllMocks());

test('telemetry is switched off only after the token has been set', async () => {
  let finishSettingToken;
  setAccessToken.mockReturnValueOnce(new Promise((resolve) => (finishSettingToken = resolve)));

  const loading = createMapboxAdapter('pk.test').loadComponents();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  finishSettingToken();
  await loading;

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test.each([null, '', ' '])('the token %j gives no map', async (accessToken) => {
  expect(await createMapboxAdapter(accessToken).loadComponents()).toBeNull();
});
