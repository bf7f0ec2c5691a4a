import emojiFile from 'twemoji-colr-font/twemoji.woff2'

const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\u20e3|\ufe0f/u

const LAST_LATIN_1 = 0xff

/** Skia can't see a browser's fonts. These are the files, from our own server, that hold what our four fonts may lack. */
export async function fallbackFontsFor (text) {
  const letters = [...new Set(text)].filter((letter) => letter.codePointAt(0) > LAST_LATIN_1 && !EMOJI.test(letter))
  return [
    ...EMOJI.test(text) ? [{ family: 'Twemoji', file: emojiFile }] : [],
    ...letters.length ? (await import('./notoSubsets.web')).subsetsFor(letters) : []
  ]
}

/** Twemoji's joined emoji, such as keycaps, are spelled with a variation selector, and Skia's shaper uses the first one up. */
export const spelledForFonts = (text) => text.replaceAll('\ufe0f', '\ufe0f\ufe0f')
