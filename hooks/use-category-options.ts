import { useTranslation } from 'react-i18next';

import type { Category } from '@/types/generated';
import { CategorySchema } from '@/types/generated/schemas.gen';

export function useCategoryOptions(): { value: Category; label: string }[] {
  const { t } = useTranslation();
  return CategorySchema.enum.map((value) => ({ value, label: t(`categories.${value}`) }));
}
