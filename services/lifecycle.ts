import { ignoreError } from '@/utils/ignore-error';
import { addResumeListener } from '@/utils/resume-listener';

import type { AppServices } from './app-services';
import { connectQueryManagers } from './query-client';

/** Runs the services while the app's root is mounted. Returns the function that stops them. */
export function startServices({ gateways, restore, session }: AppServices): () => void {
  const resumeSession = (): void =>
    void restore().then(() => session.refreshUser().catch(ignoreError));

  connectQueryManagers(gateways);
  resumeSession();
  // A launch before an iPhone's first unlock cannot read the stored session and preferences.
  const removeResumeListener = addResumeListener(gateways, resumeSession);

  return () => {
    removeResumeListener();
    void session.end('unmounted');
  };
}
