import { Button } from '@/components/ui/button';
import type { LabeledAction } from '@/components/ui/pressable';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';

/** A short sentence followed by a text button. */
export function LinkPrompt({ message, ...action }: LabeledAction & { message: string }) {
  return (
    <HStack justify="center" wrap style={{ columnGap: spacing.sm }}>
      <Text variant="small" color="textMuted" align="center">
        {message}
      </Text>
      <Button variant="text" size="small" {...action} />
    </HStack>
  );
}
