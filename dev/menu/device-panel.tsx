import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { PickerRow } from '@/components/ui/picker-row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { changeSystemSettings, type DeviceState } from '@/dev/stand-ins/device-state';

import type { PanelProps } from './dev-menu';

function createOptions<Value extends string>(...values: Value[]) {
  return values.map((value) => ({ value, label: value }));
}

export function DevicePanel({ app: { device, services, settings } }: PanelProps) {
  const state = useStore(device);
  const { usesRealContacts } = useStore(settings);

  function changeState(changes: Partial<DeviceState>) {
    changeSystemSettings(device, changes);
    void services.contacts.sync();
  }

  function selectContactSource(usesRealContacts: boolean) {
    settings.setState({ usesRealContacts });
    void services.contacts.sync();
  }

  return (
    <RowGroup>
      <SwitchRow
        label="Offline"
        value={!state.isOnline}
        onChange={(isOffline) => device.setState({ isOnline: !isOffline })}
      />
      <PickerRow
        label="Contacts permission"
        options={createOptions('undetermined', 'granted', 'limited', 'denied')}
        value={state.contactsPermission}
        onChange={(contactsPermission) => changeState({ contactsPermission })}
      />
      {Platform.OS === 'web' ? (
        <PickerRow
          label="Camera permission"
          options={createOptions('undetermined', 'granted', 'denied')}
          value={state.cameraPermission}
          onChange={(cameraPermission) => changeState({ cameraPermission })}
        />
      ) : (
        <SwitchRow
          label="Use this phone’s contacts"
          value={usesRealContacts}
          onChange={selectContactSource}
        />
      )}
      <PickerRow
        label="Answer to prompts"
        options={createOptions('granted', 'denied')}
        value={state.permissionAnswer}
        onChange={(permissionAnswer) => device.setState({ permissionAnswer })}
      />
    </RowGroup>
  );
}
