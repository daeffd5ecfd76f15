import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import type { FontSource } from 'expo-font';
import { ICON_FONT, weights } from './theme';

export const FONTS: Record<string, FontSource> = {
  [weights.prose]: PlusJakartaSans_500Medium,
  [weights.emphasis]: PlusJakartaSans_700Bold,
  [weights.heading]: PlusJakartaSans_800ExtraBold,
  [ICON_FONT]: ionicons,
};
