import { countGraphemes } from 'unicode-segmenter/grapheme'
import * as z from 'zod'

// The longest emoji takes 15 code units. Without a cap, one "character" of stacked marks could be megabytes.
const MAX_UNITS_PER_CHARACTER = 32

// Like NUL, half an emoji is not text, and PostgreSQL refuses both.
const LONE_SURROGATE = /[\ud800-\udfff]/gu

export const countCharacters = countGraphemes

/** Trimmed text whose length, in characters as a person sees them, is within a limit of `TEXT_LIMITS`. */
export function boundedText ({ min, max, message }) {
  const fits = (text) => {
    if (text.length > max * MAX_UNITS_PER_CHARACTER) return false
    const count = countCharacters(text)
    return count >= min && count <= max
  }
  return z.string(message)
    .overwrite((text) => text.replaceAll('\0', '').replace(LONE_SURROGATE, '').trim())
    .refine(fits, message)
}
