import Ionicons from '@expo/vector-icons/Ionicons';
import { GothicA1_500Medium } from '@expo-google-fonts/gothic-a1/500Medium';
import { GothicA1_700Bold } from '@expo-google-fonts/gothic-a1/700Bold';
import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';

export const fontSources = {
  GothicA1_500Medium,
  GothicA1_700Bold,
  Quicksand_500Medium,
  Quicksand_700Bold,
  ...Ionicons.font,
};

export const fontFamilies = {
  latin: { medium: 'Quicksand_500Medium', bold: 'Quicksand_700Bold' },
  hangul: { medium: 'GothicA1_500Medium', bold: 'GothicA1_700Bold' },
} as const;

export type FontWeight = keyof typeof fontFamilies.latin;
