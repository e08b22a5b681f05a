import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../hooks/useServices';
import { spacing, useTheme } from '../../style/theme';
import { getWallClockDate, type LogTime, replaceWallClock } from '../../utils/logTime';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { formatLogTime } from './logPresentation';

interface LogDateRowProps {
  time: LogTime;
  onChange: (time: LogTime) => void;
}

export function LogDateRow({ time, onChange }: LogDateRowProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { DateTimePicker } = usePlatform();
  /** Set while the picker is open. */
  const [maximumDate, setMaximumDate] = useState<Date | null>(null);

  function togglePicker(): void {
    Keyboard.dismiss();
    // A log's date is in the future after the clock was set back.
    const latestDate = new Date(Math.max(Date.now(), time.date.getTime()));
    setMaximumDate(maximumDate ? null : getWallClockDate({ ...time, date: latestDate }));
  }

  return (
    <>
      <Row
        title={t('logs.form.date')}
        leading={<Icon name="event" colour={colours.textMuted} />}
        accessory={
          <Text variant="subhead" colour="textMuted">
            {formatLogTime(time)}
          </Text>
        }
        hasChevron
        onPress={togglePicker}
      />
      {maximumDate && (
        <View style={styles.picker}>
          <DateTimePicker
            value={getWallClockDate(time)}
            maximumDate={maximumDate}
            onChange={(date) => onChange(replaceWallClock(time, date))}
            onClose={() => setMaximumDate(null)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', paddingBottom: spacing.md },
});
