import { Image } from 'expo-image';
import { type PropsWithChildren, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { defaultCovers } from '@/config/covers';
import { createStyles } from '@/hooks/use-theme';
import type { Category } from '@/types/generated';

/** The subject of a default cover lies above its center. */
const DEFAULT_COVER_POSITION = { top: '28%', left: '50%' } as const;

interface CoverSource {
  category: Category;
  /** Without a URL, or when it fails to load, the default cover of `category` appears. */
  url?: string | null;
}

interface EventCoverProps extends CoverSource, PropsWithChildren {
  style: StyleProp<ViewStyle>;
}

/** Fills the frame that `style` describes. `children` lie on the image. */
export function EventCover({ category, url, style, children }: EventCoverProps) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<CoverSource['url']>(null);
  const hasPhoto = !!url && url !== failedUrl;

  return (
    <View style={[styles.frame, style]}>
      <Image
        source={hasPhoto ? { uri: url } : defaultCovers[category]}
        contentPosition={hasPhoto ? 'center' : DEFAULT_COVER_POSITION}
        alt=""
        recyclingKey={url ?? category}
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

export function EventThumbnail({ size = 52, ...source }: CoverSource & { size?: number }) {
  return <EventCover {...source} style={{ width: size, height: size, borderRadius: size / 4 }} />;
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
}));
