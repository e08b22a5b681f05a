import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQuickLog } from '../../hooks/logs/useQuickLog';
import { spacing } from '../../style/theme';
import { Button, type ButtonProps } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface QuickLogButtonsProps {
  waypointId: string;
  /** Smaller buttons at their natural widths, for the target card. */
  isCompact?: boolean;
}

export function QuickLogButtons({ waypointId, isCompact }: QuickLogButtonsProps): ReactElement {
  const { t } = useTranslation();
  const logQuickly = useQuickLog(waypointId);
  const buttons: ButtonProps[] = [
    { title: t('common.logTypes.found'), icon: 'check', onPress: () => logQuickly('found') },
    {
      title: t('common.logTypes.didNotFind'),
      icon: 'close',
      variant: 'secondary',
      onPress: () => logQuickly('didNotFind'),
    },
  ];

  if (!isCompact)
    return (
      <ButtonRow>
        {buttons.map((button) => (
          <Button key={button.title} {...button} />
        ))}
      </ButtonRow>
    );
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.title} {...button} isCompact style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
