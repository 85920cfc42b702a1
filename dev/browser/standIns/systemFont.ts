import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/** A desktop's fallback font lacks the heavy weights of a phone's, so Inter takes the place of Android's in the font list. */
export async function loadSystemFont() {
  document.fonts.add(await new FontFace('Roboto', `url("${inter}")`, { weight: '100 900' }).load());
}
