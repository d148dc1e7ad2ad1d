import { useState } from 'react';
import { Pressable } from 'react-native';

import { ChipRow, ChoiceChips } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import type { DevApp } from '@/dev/dev-app';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStyles } from '@/hooks/use-theme';

import { DevicePanel } from './device-panel';
import { LoginsPanel } from './logins-panel';
import { PushPanel } from './push-panel';
import { SmsLogPanel } from './sms-log-panel';

export interface PanelProps {
  app: DevApp;
  onClose: () => void;
}

const PANELS = {
  'Test logins': LoginsPanel,
  'SMS log': SmsLogPanel,
  Device: DevicePanel,
  Push: PushPanel,
};
const PANEL_NAMES = Object.keys(PANELS) as (keyof typeof PANELS)[];

export function DevMenu({ app }: { app: DevApp }) {
  const styles = useStyles();
  const menu = useDisclosure();
  const [panelName, setPanelName] = useState<keyof typeof PANELS>('Test logins');
  const Panel = PANELS[panelName];

  return (
    <>
      <Pressable role="button" aria-label="Development menu" onPress={menu.open} style={styles.tab}>
        <Icon name="construct" size={12} color="background" />
      </Pressable>
      <Sheet isOpen={menu.isOpen} onClose={menu.close} title="Development">
        <ChipRow>
          <ChoiceChips
            options={PANEL_NAMES.map((name) => ({ value: name, label: name }))}
            value={panelName}
            onChange={setPanelName}
          />
        </ChipRow>
        <Panel app={app} onClose={menu.close} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // Narrower than the screens' gutter, so that it covers no content.
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 18,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 9,
    borderBottomLeftRadius: 9,
    backgroundColor: colors.textMuted,
    opacity: 0.6,
  },
}));
