import Classic from '../../../../assets/studio/fonts/FiraSans_700Bold.ttf';
import Poster from '../../../../assets/studio/fonts/Oswald_600SemiBold.ttf';
import Script from '../../../../assets/studio/fonts/Pacifico_400Regular.ttf';
import Typewriter from '../../../../assets/studio/fonts/PTMono_400Regular.ttf';
import Elegant from '../../../../assets/studio/fonts/PTSerif_700Bold_Italic.ttf';

/** A key is the font's family name and its label. Drafts store these keys. */
export const FONTS = { Classic, Poster, Script, Elegant, Typewriter };
export type FontName = keyof typeof FONTS;
