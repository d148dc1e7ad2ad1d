import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';

import { StepIndicator } from './step-indicator';

export interface VerificationFlow {
  /** `initial` follows a sign-in, `prompt` interrupts an action, `change` replaces the number. */
  purpose: 'initial' | 'prompt' | 'change';
  /** Called when the user has verified, skipped or closed. */
  onFinish: () => void;
}

interface VerificationLayoutProps extends PropsWithChildren {
  flow: VerificationFlow;
  step: 1 | 2;
  footer: ReactNode;
  onBack?: () => void;
}

export function VerificationLayout({
  flow,
  step,
  footer,
  onBack,
  children,
}: VerificationLayoutProps) {
  const { t } = useTranslation('entry');
  const isInitial = flow.purpose === 'initial';
  const exitButton = isInitial ? 'none' : 'close';

  return (
    <ScrollScreen
      header={
        <ScreenHeader backButton={onBack ? 'back' : exitButton} onBack={onBack ?? flow.onFinish}>
          {isInitial && (
            <Button variant="text" size="small" label={t('verify.skip')} onPress={flow.onFinish} />
          )}
        </ScreenHeader>
      }
      footer={footer}
    >
      {/* After a sign-in, the contacts permission is the third step. */}
      <StepIndicator step={step} stepCount={isInitial ? 3 : 2} />
      {children}
      <Card variant="filled">
        <ListRow
          isCompact
          leading={<IconTile icon="shield-checkmark-outline" />}
          title={t('verify.benefitTitle')}
          subtitle={t('verify.benefitMessage')}
        />
      </Card>
    </ScrollScreen>
  );
}
