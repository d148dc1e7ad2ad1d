import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { Pressable } from '@/components/ui/pressable';
import { HStack } from '@/components/ui/stack';
import { radius } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

const CELL_PADDING = 3;

interface PhotoGridProps {
  urls: string[];
  columnCount: number;
  onPress: (index: number) => void;
}

export function PhotoGrid({ urls, columnCount, onPress }: PhotoGridProps) {
  const { t } = useTranslation('occasions');
  const styles = useStyles();

  return (
    <HStack wrap style={styles.grid}>
      {urls.map((uri, index) => (
        <Pressable
          key={index}
          aria-label={t('photos.position', { position: index + 1, totalCount: urls.length })}
          onPress={() => onPress(index)}
          // Slightly under a full share, so that rounding never wraps the last column.
          style={[styles.cell, { width: `${99.9 / columnCount}%` }]}
        >
          <Image source={{ uri }} alt="" style={styles.photo} />
        </Pressable>
      ))}
    </HStack>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  photo: { aspectRatio: 1, borderRadius: radius.field, backgroundColor: colors.border },
}));
