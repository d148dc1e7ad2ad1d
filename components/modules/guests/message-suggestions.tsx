import { useTranslation } from 'react-i18next';

import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useFormField } from '@/hooks/use-form-field';
import type { Category } from '@/types/generated';

const SUGGESTION_KEYS = ['first', 'second'] as const;

/** Offers customary phrases for the occasion while the form's message is empty. */
export function MessageSuggestions({ category }: { category: Category }) {
  const { t } = useTranslation('guestbook', { keyPrefix: 'suggestions' });
  const message = useFormField<string>('message');

  if (message.value) return null;
  return (
    <RowGroup title={t('title')}>
      {SUGGESTION_KEYS.map((key) => {
        const phrase = t(key, { context: category });
        return (
          <GroupRow
            key={key}
            icon="chatbubble-outline"
            label={phrase}
            onPress={() => message.setValue(phrase)}
          />
        );
      })}
    </RowGroup>
  );
}
