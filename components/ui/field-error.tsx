import { StyleSheet, View } from 'react-native';

import { useScrollToFirstError } from '@/hooks/use-scroll-to-first-error';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string }) {
  const errorRef = useScrollToFirstError();
  useVoiceOverAnnouncement(message);

  return (
    <View ref={errorRef} accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
