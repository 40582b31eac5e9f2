import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, useTheme } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent' }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
