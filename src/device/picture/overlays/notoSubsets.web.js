import arabic from '@fontsource-variable/noto-sans-arabic/unicode.json'
import hebrew from '@fontsource-variable/noto-sans-hebrew/unicode.json'
import japanese from '@fontsource-variable/noto-sans-jp/unicode.json'
import korean from '@fontsource-variable/noto-sans-kr/unicode.json'
import chinese from '@fontsource-variable/noto-sans-sc/unicode.json'
import thai from '@fontsource-variable/noto-sans-thai/unicode.json'
import general from '@fontsource-variable/noto-sans/unicode.json'

// Fontsource cuts each font into small files by Unicode range, so a line of Chinese costs kilobytes and not megabytes.
const files = require.context('../../../../node_modules/@fontsource-variable', true, /-wght-normal\.woff2$/)

const parseRange = (range) => range.slice('U+'.length).split('-').map((hex) => parseInt(hex, 16))

// As in CSS, where ranges overlap the last one wins.
const subsetsOf = (font, rangesByName) => Object.entries(rangesByName).reverse().map(([name, ranges]) => {
  const family = `${font}-${name.replace(/[[\]]/g, '')}`
  return { family, path: `./${font}/files/${family}-wght-normal.woff2`, ranges: ranges.split(',').map(parseRange) }
})

const ALPHABETS = [
  ...subsetsOf('noto-sans', general),
  ...subsetsOf('noto-sans-arabic', { arabic: arabic.arabic }),
  ...subsetsOf('noto-sans-hebrew', { hebrew: hebrew.hebrew }),
  ...subsetsOf('noto-sans-thai', { thai: thai.thai })
]
const CHINESE = subsetsOf('noto-sans-sc', chinese)
const JAPANESE = subsetsOf('noto-sans-jp', japanese)
const KOREAN = subsetsOf('noto-sans-kr', korean)

/** The three languages draw the same Han characters differently, and only their other letters tell which is meant. */
function preferredHan (text) {
  if (/\p{Script=Hiragana}|\p{Script=Katakana}/u.test(text)) return JAPANESE
  return /\p{Script=Hangul}/u.test(text) ? KOREAN : CHINESE
}

export function subsetsFor (letters) {
  const candidates = [...ALPHABETS, ...preferredHan(letters.join('')), ...CHINESE, ...JAPANESE, ...KOREAN]
  const holding = (code) => candidates.find(({ ranges }) => ranges.some(([first, last = first]) => code >= first && code <= last))
  const subsets = new Set(letters.flatMap((letter) => holding(letter.codePointAt(0)) ?? []))
  return [...subsets].map(({ family, path }) => ({ family, file: files(path) }))
}
