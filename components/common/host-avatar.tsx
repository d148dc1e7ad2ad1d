import { Avatar } from '@/components/ui/avatar';
import { useContactName } from '@/hooks/use-contacts';
import type { Event } from '@/types/generated';

export function HostAvatar({ event: { host }, size }: { event: Event; size?: number }) {
  const name = useContactName(host.phoneHash, host.displayName);
  return <Avatar name={name} size={size} />;
}
