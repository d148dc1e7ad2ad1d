import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SheetStack } from '@/components/ui/sheet-stack';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { ConfirmContext, type ConfirmRequest } from '@/providers/confirm-context';
import { useServices } from '@/providers/services-provider';
import { ThemeContext } from '@/providers/theme-provider';

/** Renders every open sheet above `children`, including the one that `useConfirm` requests. */
export function SheetHost({ children }: PropsWithChildren) {
  const { session } = useServices();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  // A request that a newer one replaces counts as dismissed.
  useEffect(() => () => request?.resolve(false), [request]);

  // The screen that asked closes with its session.
  useEffect(
    () =>
      session.store.subscribe(({ status }, previousState) => {
        if (status !== previousState.status) setRequest(null);
      }),
    [session],
  );

  function resolveRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest((currentRequest) => (currentRequest === request ? null : currentRequest));
  }

  return (
    <ConfirmContext value={setRequest}>
      <SheetStack>
        {children}
        {request && (
          <ThemeContext key={request.title} value={request.theme}>
            <ConfirmSheet request={request} onAnswer={resolveRequest} />
          </ThemeContext>
        )}
      </SheetStack>
    </ConfirmContext>
  );
}

interface ConfirmSheetProps {
  request: ConfirmRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmSheet({ request, onAnswer }: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen title={request.title} onClose={() => onAnswer(false)}>
      {!!request.message && <Text color="textMuted">{request.message}</Text>}
      {request.details}
      <VStack gap="sm" style={{ marginTop: spacing.sm }}>
        <Button
          variant={request.isDestructive ? 'danger' : 'primary'}
          label={request.confirmLabel}
          onPress={() => onAnswer(true)}
        />
        {request.alternative && (
          <Button
            variant="outline"
            label={request.alternative.label}
            onPress={() => {
              request.alternative?.onPress();
              onAnswer(false);
            }}
          />
        )}
        <Button
          variant="secondary"
          label={request.cancelLabel ?? t('actions.cancel')}
          onPress={() => onAnswer(false)}
        />
      </VStack>
    </Sheet>
  );
}
