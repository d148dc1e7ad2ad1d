import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/common/logo';
import { Avatar } from '@/components/ui/avatar';
import { radius } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

/** An illustration of five people around the logo. */
export function ContactsOrbit() {
  const { t } = useTranslation('entry');
  const styles = useStyles();
  const size = Math.min(240, Math.max(120, useWindowDimensions().height - 600));
  const avatarSize = Math.max(28, size * 0.19);
  const initials = [...t('contacts.sampleInitials')];

  function getTransform(index: number) {
    const angle = Math.PI / 2 + (2 * Math.PI * index) / initials.length;
    return [
      { translateX: (Math.cos(angle) * size) / 2 },
      { translateY: (Math.sin(angle) * size) / 2 },
    ];
  }

  return (
    <View
      aria-hidden
      style={[styles.circle, styles.orbit, { width: size, marginBottom: avatarSize / 2 }]}
    >
      <View style={[styles.circle, styles.halo]}>
        <Logo size={size * 0.32} />
      </View>
      {initials.map((initial, index) => (
        <View key={initial} style={{ position: 'absolute', transform: getTransform(index) }}>
          <Avatar name={initial} size={avatarSize} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  orbit: {
    alignSelf: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.chartNeutral,
  },
  halo: { width: '63%', backgroundColor: colors.primaryTint },
}));
