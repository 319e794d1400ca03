import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import bold from '../src/assets/fonts/Figtree-Bold.ttf';
import regular from '../src/assets/fonts/Figtree-Regular.ttf';
import semibold from '../src/assets/fonts/Figtree-SemiBold.ttf';
import {fonts} from '../src/theme/tokens';

const FILES = {
  [fonts.regular]: regular,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
  Ionicons: ionicons,
};

/** Gives the page the fonts that the phones have built in. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FILES).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url(${url})`).load()),
    ),
  );
}
