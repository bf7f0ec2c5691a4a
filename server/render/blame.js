import { Refusal } from '@sotto/core/limits'

const NAMES = {
  clip: (number) => `Clip ${number}`,
  partner: (number) => `The duet partner of clip ${number}`,
  take: (number) => `Voiceover take ${number}`,
  overlay: (number) => `Text or sticker ${number}`,
  music: () => 'The music',
  background: () => 'The background',
  photo: () => 'The photo'
}

/** Runs `work`, and says which part of the edit any refusal is about. */
export async function blaming ({ role, index }, work) {
  try {
    return await work()
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    throw new Refusal(`${NAMES[role](index + 1)} can’t be used. ${error.message}.`, { cause: error })
  }
}
