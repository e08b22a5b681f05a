import { format } from 'date-fns/format';
import type { ChangeEvent, ReactElement } from 'react';

import type { DateTimePickerProps } from '../../platform/PlatformAdapters';
import { radius, spacing, typography, useTheme } from '../../style/theme';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

/** The browser's own date and time field. */
export function FakeDateTimePicker({ value, maximumDate, onChange }: DateTimePickerProps): ReactElement {
  const { isDark, colours } = useTheme();

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    if (event.target.value !== '' && event.target.validity.valid) onChange(new Date(event.target.value));
  }

  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={format(value, INPUT_FORMAT)}
      min="2000-01-01T00:00"
      max={maximumDate && format(maximumDate, INPUT_FORMAT)}
      onChange={handleChange}
      style={{
        padding: spacing.md,
        border: 'none',
        borderRadius: radius.card,
        fontFamily: 'system-ui',
        fontSize: typography.body.fontSize,
        color: colours.text,
        background: colours.surfaceSubtle,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
