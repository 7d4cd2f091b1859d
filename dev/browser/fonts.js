import regular from '../../assets/fonts/Hind-Regular.ttf';
import strong from '../../assets/fonts/Hind-SemiBold.ttf';
import icons from '../../assets/fonts/MaterialDesignIcons.ttf';

const FILES = { 'Hind-Regular': regular, 'Hind-SemiBold': strong, MaterialDesignIcons: icons };

/** A phone has the fonts built in. A page must fetch them. */
export function addFonts() {
  for (const [family, address] of Object.entries(FILES)) {
    const font = new FontFace(family, `url("${address}")`);
    document.fonts.add(font);
    font.load();
  }
}
