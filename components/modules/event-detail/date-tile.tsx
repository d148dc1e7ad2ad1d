import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radius, sizes } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

/** An icon that shows the calendar date `date`. The text beside it repeats the date and scales. */
export function DateTile({ date }: { date: string }) {
  const { t } = useTranslation('dates');
  const styles = useStyles();
  const day = parseISO(date);

  return (
    <View aria-hidden style={styles.tile}>
      <Text
        variant="micro"
        color="onPrimary"
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.month}
      >
        {format(day, t('patterns.shortMonth')).toUpperCase()}
      </Text>
      <Text variant="heading" color="primary" align="center" maxFontSizeMultiplier={1}>
        {day.getDate()}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: sizes.tapTarget,
    height: sizes.tapTarget,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.primaryTint,
  },
  month: { paddingVertical: 1, backgroundColor: colors.primary },
}));
