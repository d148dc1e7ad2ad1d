import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { FamilyMember } from '@/types/generated';

import { SideGroups } from './side-groups';

export function FamilyCard({ members }: { members: FamilyMember[] }) {
  const { t } = useTranslation('occasions');
  const openUrl = useOpenUrl();

  return (
    <Card>
      <SideGroups
        entries={members}
        renderEntry={({ name, relation, phoneE164 }) => (
          <ListRow
            isCompact
            title={name}
            subtitle={relation}
            action={
              !!phoneE164 && (
                <IconButton
                  icon="call-outline"
                  accessibilityLabel={t('family.call', { name })}
                  onPress={() => openUrl(`tel:${phoneE164}`)}
                />
              )
            }
          />
        )}
      />
    </Card>
  );
}
