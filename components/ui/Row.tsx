import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colours, Tone } from '../../style/colours';
import { useIsLargeText } from '../../style/fontScale';
import { spacing, useTheme } from '../../style/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  titleColour?: keyof Colours;
  isTitleMonospace?: boolean;
  subtitle?: string | null;
  subtitleColour?: keyof Colours;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  value?: string;
  /** Decoration inside the pressable area, such as a badge. */
  accessory?: ReactNode;
  /** Controls beside the pressable area. */
  trailing?: ReactNode;
  /** Goes under the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, icon, leading, value, trailing, onPress } = props;
  const { colours } = useTheme();
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <Text variant="subhead" colour="textMuted" numberOfLines={2} style={!isLargeText && styles.value}>
      {value}
    </Text>
  ) : null;
  const mainStyle = [styles.main, !!trailing && styles.mainBeforeTrailing];
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={props.tone} />)}
      <View style={[styles.text, !!value && styles.textBeforeValue]}>
        <Text
          weight={props.isTitleMonospace ? '400' : '500'}
          variant={props.isTitleMonospace ? 'subhead' : 'body'}
          colour={props.titleColour}
          isMonospace={props.isTitleMonospace}
          numberOfLines={isLargeText ? 4 : 2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="subhead" colour={props.subtitleColour ?? 'textMuted'}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
        {props.children}
      </View>
      {!isLargeText && valueText}
      {props.accessory}
      {props.hasChevron && <Icon name="chevron-right" size={22} colour={colours.iconMuted} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={props.role}
          aria-checked={props.isChecked}
          disabled={props.isDisabled}
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  mainBeforeTrailing: { paddingRight: spacing.sm },
  text: { flex: 1 },
  // The value wraps before a word of the title has to break.
  textBeforeValue: { minWidth: 96 },
  value: { flexShrink: 1, maxWidth: '35%', textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});
