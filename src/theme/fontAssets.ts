import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { FontSource } from 'expo-font';

import type { Typeface } from './typography';

const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/** The font files that each typeface needs, by family name. */
export const FONT_ASSETS: Record<Typeface, Record<string, FontSource>> = {
  inter: { ...ICON_FONTS, Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold },
  dyslexia: {
    ...ICON_FONTS,
    OpenDyslexic_Regular: require('../../assets/fonts/OpenDyslexic-Regular.otf'),
    OpenDyslexic_Bold: require('../../assets/fonts/OpenDyslexic-Bold.otf'),
  },
  system: ICON_FONTS,
};
