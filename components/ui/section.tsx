import type { PropsWithChildren } from 'react';

import { spacing } from '@/config/theme';

import { VStack } from './stack';
import { Text } from './text';

/** A titled part of a long screen. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <VStack gap="md" style={{ paddingTop: spacing.md }}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </VStack>
  );
}
