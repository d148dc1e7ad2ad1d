import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { RadioOption } from '@/components/ui/radio-option';
import { GroupRow } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { VStack } from '@/components/ui/stack';
import { useDisclosure } from '@/hooks/use-disclosure';
import { usePreferences } from '@/hooks/use-preferences';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import type { Preferences } from '@/store/preferences-store';

export function PreferenceRows() {
  const { t } = useTranslation('settings');

  return (
    <>
      <PreferenceRow
        name="language"
        icon="language-outline"
        options={[
          { value: 'system', label: t('preferences.system') },
          { value: 'ko', label: '한국어' },
          { value: 'en', label: 'English' },
        ]}
      />
      <PreferenceRow
        name="appearance"
        icon="contrast-outline"
        options={[
          { value: 'system', label: t('preferences.system'), icon: 'phone-portrait-outline' },
          { value: 'light', label: t('preferences.light'), icon: 'sunny-outline' },
          { value: 'dark', label: t('preferences.dark'), icon: 'moon-outline' },
        ]}
      />
    </>
  );
}

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  options: { value: Preferences[Name]; label: string; icon?: IconName }[];
}

function PreferenceRow({
  name,
  icon,
  options,
}: PreferenceRowProps<'language'> | PreferenceRowProps<'appearance'>) {
  const { t } = useTranslation('settings');
  const { preferences } = useServices();
  const { showErrorToast } = useToast();
  const selectedValue = usePreferences()[name];
  const sheet = useDisclosure();
  const label = t(`preferences.${name}`);

  function selectValue(value: typeof selectedValue) {
    sheet.close();
    return preferences.update({ [name]: value }).catch(showErrorToast);
  }

  return (
    <>
      <GroupRow
        label={label}
        icon={icon}
        value={options.find(({ value }) => value === selectedValue)?.label}
        hasChevron
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <VStack gap="sm">
          {options.map(({ value, ...option }) => (
            <RadioOption
              key={value}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
              {...option}
            />
          ))}
        </VStack>
      </Sheet>
    </>
  );
}
