import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Button } from '@/components/ui/button';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, shadows } from '@/config/theme';
import { useCopyText } from '@/hooks/use-copy-text';
import { useInvitationDraftQuery } from '@/hooks/use-invitations';
import { createStyles } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import type { Event } from '@/types/generated';
import { createQrCodeHtml, createQrCodeSvg } from '@/utils/qr-code';

const QR_CODE_SIZE = 216;

export function ShareLinkDetails({ event, url }: { event: Event; url: string }) {
  const { t } = useTranslation('invitations', { keyPrefix: 'shareLink' });
  const styles = useStyles();
  const { files, links } = useServices().gateways;
  const { showErrorToast } = useToast();
  const copyText = useCopyText();
  const { id, title, category } = event;
  const introduction = useInvitationDraftQuery(id).data?.smsText ?? title;
  const qrCodeSvg = useMemo(() => createQrCodeSvg(url), [url]);
  const secondaryProps = { variant: 'secondary', size: 'medium', style: styles.action } as const;

  function saveQrCode() {
    const name = t('qrCodeFileName', { title });
    return files.sharePdf({ name, html: createQrCodeHtml(url) }).catch(showErrorToast);
  }

  return (
    <>
      <View accessible role="img" aria-label={t('qrCode')} style={styles.qrCode}>
        <SvgXml xml={qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      </View>
      <VStack gap="xs">
        <Text selectable variant="label" align="center">
          {url}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {t('note', { context: category })}
        </Text>
      </VStack>
      <Button
        icon="share-outline"
        label={t('share')}
        onPress={() => links.shareText(`${introduction}\n\n${url}`).catch(showErrorToast)}
      />
      <HStack gap="sm" wrap>
        <Button
          {...secondaryProps}
          icon="copy-outline"
          label={t('copy')}
          onPress={() => copyText(url)}
        />
        <Button
          {...secondaryProps}
          icon="download-outline"
          label={t('saveQrCode')}
          onPress={saveQrCode}
        />
      </HStack>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  qrCode: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.cover,
    boxShadow: shadows.card,
  },
  action: { flexGrow: 1 },
}));
