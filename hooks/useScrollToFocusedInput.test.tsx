import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The viewport spans 100..400 in the window and is scrolled by 50. The input is 120 high. */
function showKeyboard(inputY) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureInWindow: (callback) => callback(0, inputY, 390, 120),
    measureLayout: (_viewport, callback) => callback(0, inputY - 100 + 50),
  });
  const scrollView = {
    getNativeScrollRef: () => ({ measureInWindow: (callback) => callback(0, 100, 390, 300) }),
    scrollTo: jest.fn(),
  };
  renderHook(useScrollToFocusedInput).result.current.current = scrollView;
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } });
  return scrollView;
}

test('an input below the viewport is scrolled into it', () => {
  expect(showKeyboard(500).scrollTo).toHaveBeenCalledWith({ y: 302 });
});

test('a visible input causes no scrolling', () => {
  expect(showKeyboard(200).scrollTo).not.toHaveBeenCalled();
});
