import { RootStack, slideUpOptions } from '@/app/root-stack';

import { BlockedPeopleScreen } from './blocked-people-screen';
import { ReportScreen } from './report-screen';

export const safetyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    <RootStack.Screen name="Report" component={ReportScreen} options={slideUpOptions} />
  </RootStack.Group>
);
