import { StyleSheet, View } from 'react-native';

import { radius, sizes, type Tone, tones } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = sizes.tapTarget }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: (radius.tile * size) / sizes.tapTarget,
    backgroundColor: colors[background],
  };

  return (
    <View style={[styles.tile, shapeStyle]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
