import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, RemovableChip } from '@/components/ui/chip';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { MAX_HEADER_FONT_SCALE, sizes } from '@/config/theme';
import { useContactNameResolver } from '@/hooks/use-contacts';

import type { AudienceSelection } from './use-audience-selection';

// The row is not virtualized. The first chip lists the whole selection.
const MAX_CHIP_COUNT = 12;

interface SelectedPeopleProps {
  selection: AudienceSelection;
  isFilterActive: boolean;
  onToggleFilter: () => void;
}

/** A filter for the selected people, followed by the most recently selected ones. */
export function SelectedPeople({ selection, isFilterActive, onToggleFilter }: SelectedPeopleProps) {
  const { t } = useTranslation('audience');
  const resolveName = useContactNameResolver();
  const recentHashes = [...selection.hashes].slice(-MAX_CHIP_COUNT).reverse();

  if (recentHashes.length === 0) {
    // The hint is as tall as the chips, so that the first selection does not move the list.
    return (
      <VStack justify="center" style={{ minHeight: sizes.tapTarget }}>
        <Text color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('selectionHint')}
        </Text>
      </VStack>
    );
  }
  return (
    <ChipRow>
      <Chip
        label={t('showSelected', { selectedCount: selection.hashes.size })}
        isSelected={isFilterActive}
        onPress={onToggleFilter}
      />
      {recentHashes.map((hash) => (
        <RemovableChip
          key={hash}
          label={resolveName(hash) || t('unknownPerson')}
          onRemove={() => selection.toggleHash(hash)}
        />
      ))}
    </ChipRow>
  );
}
