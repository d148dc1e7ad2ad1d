import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/providers/services-provider';
import type { AudienceRequest } from '@/types/navigation/audience';

/** The returned function resolves with the complete new list, or null when the user goes back. */
export function useAudiencePicker(): (request: AudienceRequest) => Promise<string[] | null> {
  const navigation = useNavigation();
  const { audienceSelection } = useServices();
  return (request) => {
    navigation.navigate('AudiencePicker', request);
    return audienceSelection.receive();
  };
}
