import { Trans, useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

import { ScreenIntro } from './screen-intro';

/** Says that a code was texted to `phoneNumber`, which is formatted for display. */
export function CodeIntro({ title, phoneNumber }: { title: string; phoneNumber: string }) {
  const { t } = useTranslation('entry');

  return (
    <ScreenIntro title={title}>
      <Trans
        t={t}
        i18nKey="verify.codeMessage"
        values={{ phoneNumber }}
        parent={Text}
        color="textMuted"
        components={{ bold: <Text weight="bold" /> }}
      />
    </ScreenIntro>
  );
}
