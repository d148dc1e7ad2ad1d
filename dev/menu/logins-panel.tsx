import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { DEMO_PASSWORD, TEST_LOGINS } from '@/dev/demo-data/people';
import { createClient } from '@/dev/server/accounts';
import { useToast } from '@/hooks/use-toast';
import { signIn } from '@/types/generated';

import type { PanelProps } from './dev-menu';

export function LoginsPanel({ app, onClose }: PanelProps) {
  const { showErrorToast } = useToast();

  async function signInAs(username: string) {
    const body = { username, password: DEMO_PASSWORD };
    const { data: session } = await signIn({ client: createClient(app.server), body });
    onClose();
    await app.services.session.start(session);
  }

  return (
    <>
      <RowGroup>
        {Object.entries(TEST_LOGINS).map(([username, description]) => (
          <GroupRow
            key={username}
            label={username}
            description={description}
            hasChevron
            onPress={() => signInAs(username).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="textMuted" selectable>{`Password: ${DEMO_PASSWORD}`}</Text>
    </>
  );
}
