import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../PlatformAdapters';
import { openAndroidDateTimeDialogs } from './androidDateTimeDialogs';

/** iOS shows one inline picker, which stays until the parent unmounts it. Android shows dialogs. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement | null {
  const openDialogs = useEffectEvent(() => openAndroidDateTimeDialogs(props));

  useEffect(() => {
    if (Platform.OS === 'android') openDialogs();
  }, []);

  if (Platform.OS === 'android') return null;
  return (
    <DateTimePicker
      mode="datetime"
      display="inline"
      value={props.value}
      maximumDate={props.maximumDate}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}
