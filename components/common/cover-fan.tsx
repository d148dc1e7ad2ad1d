import { View } from 'react-native';

import { radius, shadows } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { Category } from '@/types/generated';

import { EventCover } from './event-cover';

const CARD_ASPECT_RATIO = 0.8;
const CARD_BORDER_WIDTH = 4;

interface CoverFanProps {
  categories: readonly [left: Category, center: Category, right: Category];
  /** The width of the center card. */
  cardWidth?: number;
}

/** An illustration of three overlapping covers. */
export function CoverFan({ categories: [left, center, right], cardWidth = 124 }: CoverFanProps) {
  const styles = useStyles();

  function renderSideCard(category: Category, direction: -1 | 1) {
    const transform = [
      { translateX: direction * cardWidth * 0.56 },
      { translateY: cardWidth * 0.12 },
      { rotate: `${direction * 12}deg` },
    ];
    return (
      <View style={[styles.card, styles.sideCard, { width: cardWidth * 0.82, transform }]}>
        <EventCover category={category} style={styles.cover} />
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.fan}>
      {renderSideCard(left, -1)}
      {renderSideCard(right, 1)}
      <View style={[styles.card, { width: cardWidth }]}>
        <EventCover category={center} style={styles.cover} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fan: { alignItems: 'center', justifyContent: 'center' },
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    padding: CARD_BORDER_WIDTH,
    borderRadius: radius.card,
    backgroundColor: colors.onImage,
    boxShadow: shadows.raised,
  },
  sideCard: { position: 'absolute' },
  cover: { flex: 1, borderRadius: radius.card - CARD_BORDER_WIDTH },
}));
