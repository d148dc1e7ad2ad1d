import { updateCurrentUser } from '@/types/generated';
import { ignoreError } from '@/utils/ignore-error';
import { addResumeListener } from '@/utils/resume-listener';
import { createSerialExecutor } from '@/utils/serial-executor';

import type { CoreServices } from './app-services';

/**
 * Copies the app's language to the account, which the server uses for texts and exports. A change
 * of the account triggers nothing, because two devices in different languages would alternate.
 */
export function registerLanguageSync(core: CoreServices): void {
  const { apiClient, gateways, preferences, session } = core;
  const runSerially = createSerialExecutor();
  let unsubscribers: (() => void)[] = [];

  async function saveLanguage(): Promise<void> {
    const { user } = session.store.getState();
    const language = preferences.getLanguage();
    if (!user || user.language === language) return;
    const { data } = await updateCurrentUser({ client: apiClient, body: { language } });
    await session.updateUser(data);
  }

  const syncLanguage = (): void => void runSerially(saveLanguage).catch(ignoreError);

  session.addListener({
    onSessionStart() {
      unsubscribers = [
        preferences.store.subscribe(syncLanguage),
        addResumeListener(gateways, syncLanguage),
      ];
      syncLanguage();
    },
    onSessionEnd: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  });
}
