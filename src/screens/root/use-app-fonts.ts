import { useFonts } from 'expo-font';
import { FONTS } from '@/constants/theme';

/** Returns whether loading has ended. If it failed, the system font stands in. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [FONTS.heading]: require('../../../assets/fonts/Gantari-Regular.ttf'),
    [FONTS.headingStrong]: require('../../../assets/fonts/Gantari-SemiBold.ttf'),
    [FONTS.body]: require('../../../assets/fonts/AstaSans-Regular.ttf'),
    [FONTS.bodyStrong]: require('../../../assets/fonts/AstaSans-SemiBold.ttf'),
  });
  return areLoaded || error !== null;
}
