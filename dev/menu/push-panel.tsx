import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { PickerRow } from '@/components/ui/picker-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { changeSystemSettings } from '@/dev/stand-ins/device-state';
import type { PushMessage, PushResponse } from '@/types/gateways';

import type { PanelProps } from './dev-menu';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

/** The notification center of the push stand-in. Pressing a message fires `onOpen`. */
export function PushPanel({ app: { device, services }, onClose }: PanelProps) {
  const { push } = device.gateways;
  const { notificationPermission } = useStore(device);
  if (services.gateways.push !== push) {
    return <Text color="textMuted">This phone shows the real notifications.</Text>;
  }

  function openMessage(message: PushMessage, action: PushResponse['action']) {
    onClose();
    push.fireOpen(message, action);
  }

  return (
    <>
      <RowGroup>
        <PickerRow
          label="Notification permission"
          options={PERMISSIONS.map((value) => ({ value, label: value }))}
          value={notificationPermission}
          onChange={(value) => changeSystemSettings(device, { notificationPermission: value })}
        />
      </RowGroup>
      {[...push.log.shown, ...push.log.scheduled].map((message, index) => (
        <ListRow
          key={index}
          isCompact
          overline={index < push.log.shown.length ? 'Shown' : 'Scheduled'}
          title={message.title}
          subtitle={message.body}
          onPress={() => openMessage(message, 'open')}
          action={
            !!message.meetingUrl && (
              <Button
                size="small"
                label="Join"
                onPress={() => openMessage(message, 'joinMeeting')}
              />
            )
          }
        />
      ))}
    </>
  );
}
