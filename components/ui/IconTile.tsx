import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../style/colours';
import { radius, sizes, useTheme } from '../../style/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
}

export function IconTile({ name, tone = 'primary' }: IconTileProps): ReactElement {
  const { fill, background } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={name} size={22} colour={fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
