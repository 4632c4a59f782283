import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '../ui/theme/tokens';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.serif]: SourceSerif4_600SemiBold,
  [FONT_FAMILIES.monospace]: JetBrainsMono_400Regular,
};

/** Loads the bundled fonts. After an error the app still opens, in the system font. */
export function useAreFontsReady(): boolean {
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  return areLoaded || error !== null;
}
