import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenIntro } from '@/components/common/screen-intro';
import { HStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radius, shadows, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

const MAX_CELL_FONT_SCALE = 1.3;

/** Shows by example which files the import reads. */
export function ImportIntro() {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const rows = [
    [t('fields.counterpartName'), t('fields.amountKRW'), t('fields.date')],
    [t('import.sampleNames.first'), t('import.sampleAmounts.first'), '2024. 5. 18.'],
    [t('import.sampleNames.second'), t('import.sampleAmounts.second'), '2024-05-18'],
    [t('import.sampleNames.third'), t('import.sampleAmounts.third'), ''],
  ];

  return (
    <>
      <ScreenIntro title={t('import.introTitle')}>{t('import.introMessage')}</ScreenIntro>
      <View aria-hidden style={styles.sheet}>
        {rows.map((cells, rowIndex) => (
          <HStack
            key={rowIndex}
            align="stretch"
            style={rowIndex === 0 ? styles.header : styles.row}
          >
            {cells.map((text, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, columnIndex > 0 && styles.innerCell]}>
                <Text
                  variant={rowIndex === 0 ? 'label' : 'small'}
                  color={rowIndex === 0 ? 'success' : 'text'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                >
                  {text}
                </Text>
              </View>
            ))}
          </HStack>
        ))}
      </View>
      <Text variant="small" color="textMuted">
        {t('import.limits')}
      </Text>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    overflow: 'hidden',
    marginTop: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  header: { backgroundColor: colors.successTint },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1, paddingLeft: spacing.md, paddingVertical: 14 },
  innerCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
