import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { weights } from './theme';

export const FONTS: Record<string, FontSource> = {
  [weights.prose]: PlusJakartaSans_500Medium,
  [weights.emphasis]: PlusJakartaSans_700Bold,
  [weights.heading]: PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};
