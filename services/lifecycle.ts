import { ignoreError } from '@/utils/ignore-error';
import { addResumeListener } from '@/utils/resume-listener';

import type { AppServices } from './app-services';
import { connectQueryManagers } from './query-client';

/** Runs the services while the app's root is mounted. Returns the function that stops them. */
export function startServices({ gateways, restore, session }: AppServices): () => void {
  const refreshUser = (): void => void session.refreshUser().catch(ignoreError);

  connectQueryManagers(gateways);
  void restore().then(refreshUser);
  // A launch before an iPhone's first unlock cannot read the stored session.
  const removeResumeListener = addResumeListener(
    gateways,
    () => void session.restore().then(refreshUser),
  );

  return () => {
    removeResumeListener();
    void session.end('unmounted');
  };
}
