export const MB = 2 ** 20

export const UPLOAD_LIMITS = {
  image: { max: 20 * MB, message: 'Photos must be 20 MB or smaller' },
  video: { max: 200 * MB, message: 'Videos must be 200 MB or smaller' },
  audio: { max: 50 * MB, message: 'Audio must be 50 MB or smaller' },
  file: { max: 50 * MB, message: 'Files must be 50 MB or smaller' }
}

export const MEDIA_LIMITS = {
  videoSide: { max: 8192, message: 'Videos can be up to 8192 pixels a side' },
  photoPixels: { max: 250e6, message: 'Photos can be up to 250 megapixels' },
  recordingMs: { max: 60_000, message: 'One recording can last up to 60 seconds' },
  voiceMessageMs: { max: 300_000, message: 'Voice messages can last up to 5 minutes' }
}

export const UNREADABLE = 'This file is damaged, or isn’t a video, photo or sound that Sotto can open'

export const EDIT_LIMITS = {
  durationMs: { max: 180_000, message: 'A Vibe can last up to 3 minutes' },
  clips: { min: 1, max: 60, message: 'A Vibe has 1 to 60 clips' },
  clipMs: { min: 100, message: 'A clip must last at least 0.1 seconds' },
  takes: { max: 20, message: 'A Vibe can have up to 20 voiceover takes' },
  overlays: { max: 50, message: 'A post can have up to 50 texts and stickers' },
  effects: { max: 100, message: 'A Vibe can have up to 100 effects' },
  speed: { min: 0.5, max: 3, message: 'Speed goes from 0.5× to 3×' },
  volume: { min: 0, max: 8, message: 'Volume goes from 0% to 800%' }
}

export const COUNT_LIMITS = {
  topics: { max: 3, message: 'Pick up to 3 topics' },
  circleMembers: { max: 1000, message: 'A circle can hold up to 1,000 friends' },
  groupMembers: { max: 256, message: 'A group can hold up to 256 people' },
  queuedRenders: { max: 100, message: 'You have 100 posts processing. Wait for some to finish.' },
  unattachedUploads: { max: 2000, message: 'You have too many unfinished uploads. Post or discard some first.' }
}

export const TEXT_LIMITS = {
  handle: { min: 3, max: 20, message: 'Use 3 to 20 letters (a–z), numbers or underscores' },
  displayName: { min: 1, max: 40, message: 'A name has 1 to 40 characters' },
  bio: { min: 0, max: 160, message: 'A bio can have up to 160 characters' },
  caption: { min: 0, max: 500, message: 'A caption can have up to 500 characters' },
  overlay: { min: 0, max: 500, message: 'Text can have up to 500 characters' },
  comment: { min: 1, max: 1000, message: 'A comment has 1 to 1,000 characters' },
  circleName: { min: 1, max: 30, message: 'A circle name has 1 to 30 characters' },
  roomName: { min: 1, max: 50, message: 'A room name has 1 to 50 characters' },
  roomDescription: { min: 0, max: 500, message: 'A description can have up to 500 characters' },
  search: { min: 0, max: 50, message: 'A search can have up to 50 characters' },
  groupName: { min: 1, max: 50, message: 'A group name has 1 to 50 characters' },
  message: { min: 0, max: 4000, message: 'A message can have up to 4,000 characters' },
  fileName: { min: 0, max: 255, message: 'A file name can have up to 255 characters' }
}

/** Something the user asked for that a rule forbids. Its message is fit to show. */
export class Refusal extends Error {}

export function assertWithin (limit, value) {
  if (value < limit.min || value > limit.max) throw new Refusal(limit.message)
}
