import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

const VALUE = new Date(2026, 4, 2, 14, 30);
const EARLIER_DAY = new Date(2026, 4, 1, 14, 30);
const EARLIER_TIME = new Date(2026, 4, 1, 9, 5);

function renderPicker() {
  const props = { value: VALUE, maximumDate: VALUE, onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

if (Platform.OS === 'ios') {
  test('the inline picker reports each change', () => {
    const { onChange } = renderPicker();

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: EARLIER_TIME.getTime() } });

    expect(onChange).toHaveBeenCalledWith(EARLIER_TIME);
  });
} else {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  const getDialog = () => open.mock.lastCall[0];
  afterEach(() => open.mockClear());

  test('the time dialog follows the date dialog', () => {
    const { onChange } = renderPicker();

    getDialog().onValueChange({}, EARLIER_DAY);
    getDialog().onValueChange({}, EARLIER_TIME);

    expect(open.mock.calls.map(([{ mode, value }]) => [mode, value])).toEqual([
      ['date', VALUE],
      ['time', EARLIER_DAY],
    ]);
    expect(onChange.mock.calls).toEqual([[EARLIER_TIME]]);
  });

  test('cancelling the date dialog closes the picker with no change', () => {
    const { onChange, onClose } = renderPicker();

    getDialog().onDismiss();

    expect([onChange.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
  });

  test('cancelling the time dialog keeps the chosen date', () => {
    const { onChange } = renderPicker();

    getDialog().onValueChange({}, EARLIER_DAY);
    getDialog().onDismiss();

    expect(onChange).toHaveBeenCalledWith(EARLIER_DAY);
  });

  test('a time after maximumDate is limited to it', () => {
    const { onChange } = renderPicker();

    getDialog().onValueChange({}, VALUE);
    getDialog().onValueChange({}, new Date(2026, 4, 2, 23, 0));

    expect(onChange).toHaveBeenCalledWith(VALUE);
  });
}
