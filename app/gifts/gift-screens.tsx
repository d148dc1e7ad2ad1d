import { RootStack } from '@/app/root-stack';

import { CounterpartScreen } from './counterpart-screen';
import { GiftImportScreen } from './gift-import-screen';
import { GiftSearchScreen } from './gift-search-screen';
import { GiftStatsScreen } from './gift-stats-screen';
import { ReceptionScreen } from './reception-screen';
import { ReceptionSetupScreen } from './reception-setup-screen';

export const giftScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Counterpart" component={CounterpartScreen} />
    <RootStack.Screen name="GiftImport" component={GiftImportScreen} />
    <RootStack.Screen name="GiftSearch" component={GiftSearchScreen} />
    <RootStack.Screen name="GiftStats" component={GiftStatsScreen} />
    <RootStack.Screen name="Reception" component={ReceptionScreen} />
    <RootStack.Screen name="ReceptionSetup" component={ReceptionSetupScreen} />
  </RootStack.Group>
);
