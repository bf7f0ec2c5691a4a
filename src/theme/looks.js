import { Anton_400Regular as anton } from '@expo-google-fonts/anton/400Regular'
import { DMSerifDisplay_400Regular as dmSerif } from '@expo-google-fonts/dm-serif-display/400Regular'
import { Figtree_800ExtraBold as figtree } from '@expo-google-fonts/figtree/800ExtraBold'
import { Pacifico_400Regular as pacifico } from '@expo-google-fonts/pacifico/400Regular'
import { rgbToYuv } from '@sotto/core/edit/grade'

/** The fonts of text on a post. `weight` is what a fallback font takes to match. */
export const TEXT_FONTS = {
  classic: { label: 'Classic', family: 'Figtree-ExtraBold', file: figtree, weight: 800, lineHeight: 1.22 },
  poster: { label: 'Poster', family: 'Anton', file: anton, weight: 800, lineHeight: 1.28 },
  serif: { label: 'Serif', family: 'DMSerifDisplay', file: dmSerif, weight: 600, lineHeight: 1.22 },
  script: { label: 'Script', family: 'Pacifico', file: pacifico, weight: 600, lineHeight: 1.5 }
}

/** The colours offered for text and backgrounds. */
export const SWATCHES = {
  White: '#FFFFFF',
  Black: '#000000',
  Raspberry: '#C93A56',
  Coral: '#FF7A66',
  Amber: '#FFB02E',
  Lemon: '#FFE85C',
  Mint: '#8FE3B8',
  Forest: '#1B7547',
  Sky: '#7CC8FF',
  Cobalt: '#2A55E0',
  Navy: '#203050',
  Violet: '#7B45D6',
  Lilac: '#CDB4FF',
  Rose: '#FFB8CB',
  Cream: '#F6EBD9',
  Slate: '#5B6270'
}

export const INK = { light: '#FFFFFF', dark: '#121011', shadow: 'rgba(0, 0, 0, 0.45)' }

/** Whichever ink reads better on a `#rrggbb` colour. */
export function inkOn (color) {
  const [luma] = rgbToYuv([1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16) / 255))
  return luma > 0.5 ? INK.dark : INK.light
}
