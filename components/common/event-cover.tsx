import { Image } from 'expo-image';
import { type PropsWithChildren, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { selectDefaultCover } from '@/config/covers';
import { sizes } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { Category, Event } from '@/types/generated';

/** The subject of a default cover lies above its center. */
const DEFAULT_COVER_POSITION = { top: '28%', left: '50%' } as const;

interface EventCoverProps extends PropsWithChildren {
  /** Selects among the default covers of `category`. Without it, the first one appears. */
  eventId?: string;
  category: Category;
  /** Without a URL, or when it fails to load, a default cover of `category` appears. */
  url?: string | null;
  style: StyleProp<ViewStyle>;
}

/** Fills the frame that `style` describes. `children` lie on the image. */
export function EventCover({ eventId, category, url, style, children }: EventCoverProps) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<EventCoverProps['url']>(null);
  const hasPhoto = !!url && url !== failedUrl;

  return (
    <View style={[styles.frame, style]}>
      <Image
        source={hasPhoto ? { uri: url } : selectDefaultCover(category, eventId)}
        contentPosition={hasPhoto ? 'center' : DEFAULT_COVER_POSITION}
        alt=""
        recyclingKey={url ?? eventId ?? category}
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

interface EventThumbnailProps {
  event: Pick<Event, 'category' | 'coverThumbnailUrl'> & { id?: string };
  size?: number;
}

export function EventThumbnail({ event, size = sizes.smallThumbnail }: EventThumbnailProps) {
  return (
    <EventCover
      eventId={event.id}
      category={event.category}
      url={event.coverThumbnailUrl}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
}));
