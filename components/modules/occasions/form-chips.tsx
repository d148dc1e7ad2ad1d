import { useTranslation } from 'react-i18next';

import { ChipGroup, ChoiceChips } from '@/components/ui/chip';
import { useFormField } from '@/hooks/use-form-field';
import { WeddingSideSchema } from '@/types/generated/schemas.gen';

interface FormChipsProps {
  name: string;
  options: { value: string; label: string }[];
}

function FormChips({ name, options }: FormChipsProps) {
  const { value, setValue } = useFormField<string>(name);

  return (
    <ChipGroup>
      <ChoiceChips options={options} value={value} onChange={setValue} />
    </ChipGroup>
  );
}

/** Chips that fill in the form text `name`. */
export function SuggestionChips({ name, suggestions }: { name: string; suggestions: string[] }) {
  return <FormChips name={name} options={suggestions.map((value) => ({ value, label: value }))} />;
}

/** Chips for the form value `side`. */
export function SideChips() {
  const { t } = useTranslation('occasions');
  const options = WeddingSideSchema.enum.map((value) => ({ value, label: t(`sides.${value}`) }));
  return <FormChips name="side" options={options} />;
}
