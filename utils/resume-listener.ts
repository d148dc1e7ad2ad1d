import type { Gateways, Unsubscribe } from '@/types/gateways';

/** Calls `listener` when the app enters the foreground or the connection returns. */
export function addResumeListener(
  { appState, network }: Pick<Gateways, 'appState' | 'network'>,
  listener: () => void,
): Unsubscribe {
  const subscriptions = [appState, network].map((gateway) =>
    gateway.addChangeListener((isActive) => {
      if (isActive) listener();
    }),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
