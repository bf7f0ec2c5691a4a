import * as z from 'zod'
import { TEXT_LIMITS } from './limits.js'
import { boundedText } from './text.js'

/** The words a member types back to show that the phrase is written down, counted from 1. */
export const CHECK_WORDS = [3, 9]

const { handle } = TEXT_LIMITS

export const handleSchema = z.string(handle.message).trim().toLowerCase()
  .regex(new RegExp(`^[a-z0-9_]{${handle.min},${handle.max}}$`), handle.message)

/** A handle as someone types it to find its owner: any case, with or without the @. */
const typedHandleSchema = z.string(handle.message)
  .transform((text) => text.trim().replace(/^@/, ''))
  .pipe(handleSchema)

const displayNameSchema = boundedText(TEXT_LIMITS.displayName)

export const accountSchema = z.object({ handle: handleSchema, displayName: displayNameSchema })

/** Keeps only the words, so that case, numbering, punctuation and line breaks don't matter. */
export const phraseWords = (text) => text.normalize('NFKD').toLowerCase().match(/[a-z]+/g) ?? []

export function checkWordsSchema (phrase) {
  const words = phraseWords(phrase)
  const field = (position) => z.string().refine(
    (typed) => phraseWords(typed).join(' ') === words[position - 1],
    `That isn’t word ${position}`
  )
  return z.object(Object.fromEntries(CHECK_WORDS.map((position) => [`word${position}`, field(position)])))
}

export const profileSchema = z.object({ displayName: displayNameSchema, bio: boundedText(TEXT_LIMITS.bio) })

export const findHandleSchema = z.object({ handle: typedHandleSchema })
