import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { radius, sizes, tones, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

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
