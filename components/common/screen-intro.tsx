import type { PropsWithChildren } from 'react';

import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface ScreenIntroProps extends PropsWithChildren {
  title: string;
  align?: 'left' | 'center';
}

/** The large title of a single-purpose screen. `children` is the explanation below it. */
export function ScreenIntro({ title, align, children }: ScreenIntroProps) {
  return (
    <VStack gap="md">
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      <Text color="textMuted" align={align}>
        {children}
      </Text>
    </VStack>
  );
}
