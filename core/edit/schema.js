import * as z from 'zod'
import { EDIT_LIMITS, TEXT_LIMITS } from '../limits.js'
import { boundedText } from '../text.js'
import { DEFAULT_EFFECT_MS, EFFECTS } from './effects.js'
import { FILTERS } from './filters.js'
import { FITS, LAYOUTS } from './layout.js'
import { DEFAULT_MUSIC_VOLUME } from './mix.js'
import { clipLengthMs, durationOf } from './timeline.js'
import { TRANSITIONS } from './transitions.js'

const DAY_MS = 86_400_000

const key = z.uuid().toLowerCase()
const time = z.number().min(0).max(DAY_MS)
const fraction = z.number().min(0).max(1)
const within = ({ min, max, message }) => z.number().min(min, message).max(max, message)
const listOf = (item, { max, message }) => z.array(item).max(max, message).default([])
const nameIn = (catalogue, what) => z.enum(Object.keys(catalogue), `Sotto has no such ${what}`)
const volume = within(EDIT_LIMITS.volume)
const countSet = (...values) => values.filter(Boolean).length

const partOf = (fields) => z.object({
  mediaKey: key.nullish(),
  sourcePostId: key.nullish(),
  volume: volume.default(1),
  focus: fraction.default(0.5),
  ...fields
}).refine((part) => countSet(part.mediaKey, part.sourcePostId) === 1, 'A clip needs exactly one source')

const clip = partOf({
  inMs: time,
  outMs: time,
  speed: within(EDIT_LIMITS.speed).default(1),
  fit: z.enum(FITS).default('contain'),
  partner: partOf({ inMs: time.default(0), layout: nameIn(LAYOUTS, 'layout').default('stack') }).nullish()
}).refine((item) => clipLengthMs(item) > EDIT_LIMITS.clipMs.min - 1e-6, EDIT_LIMITS.clipMs.message)

const overlayLook = {
  type: z.enum(['text', 'sticker']),
  content: boundedText(TEXT_LIMITS.overlay).default(''),
  imageKey: key,
  x: fraction.default(0.5),
  y: fraction.default(0.5)
}

const overlay = z.object({ ...overlayLook, startMs: time.default(0), endMs: time.default(EDIT_LIMITS.durationMs.max) })
  .refine((item) => item.endMs > item.startMs, 'A text or sticker must end after it starts')

const voiceover = z.object({
  mediaKey: key,
  atMs: time.default(0),
  inMs: time.default(0),
  outMs: time.nullish(),
  volume: volume.default(1)
}).refine((take) => (take.outMs ?? Infinity) > take.inMs, 'A voiceover take must end after it starts')

const effect = z.object({ type: nameIn(EFFECTS, 'effect'), atMs: time, durationMs: time.positive().default(DEFAULT_EFFECT_MS) })

const transition = z.object({ afterClip: z.int().min(0), type: nameIn(TRANSITIONS, 'transition') })

const looks = {
  filter: nameIn(FILTERS, 'filter').nullish(),
  background: z.discriminatedUnion('type', [
    z.object({ type: z.literal('color'), value: z.string().regex(/^#[0-9a-f]{6}$/i, 'A colour is written like #203050') }),
    z.object({ type: z.literal('image'), value: key })
  ]).nullish()
}

/** An edit as it travels to the server, with every default filled in. */
export const vibeEditSchema = z.object({
  ...looks,
  clips: z.array(clip).min(1, EDIT_LIMITS.clips.message).max(EDIT_LIMITS.clips.max, EDIT_LIMITS.clips.message)
    .refine((clips) => durationOf(clips) <= EDIT_LIMITS.durationMs.max, EDIT_LIMITS.durationMs.message),
  transitions: listOf(transition, EDIT_LIMITS.clips)
    .refine((all) => new Set(all.map((item) => item.afterClip)).size === all.length, 'A cut can have one transition'),
  effects: listOf(effect, EDIT_LIMITS.effects),
  overlays: listOf(overlay, EDIT_LIMITS.overlays),
  musicTrackId: key.nullish(),
  musicKey: key.nullish(),
  musicPostId: key.nullish(),
  musicInMs: time.default(0),
  musicStartMs: time.default(0),
  musicEndMs: time.nullish(),
  musicVolume: volume.default(DEFAULT_MUSIC_VOLUME),
  voiceovers: listOf(voiceover, EDIT_LIMITS.takes),
  ducking: z.boolean().default(true),
  coverMs: time.default(0)
}).refine((edit) => countSet(edit.musicTrackId, edit.musicKey, edit.musicPostId) <= 1, 'A Vibe has one piece of music')

const STILL_MS = 1000

/** A photo post's edit, filled out to a one-clip edit whose first frame is the picture. */
export const photoEditSchema = z.object({
  ...looks,
  clips: z.array(partOf({})).length(1, 'A photo post has exactly one photo'),
  overlays: listOf(z.object(overlayLook), EDIT_LIMITS.overlays)
}).transform((photo) => ({
  ...photo,
  clips: [{ ...photo.clips[0], inMs: 0, outMs: STILL_MS }],
  overlays: photo.overlays.map((item) => ({ ...item, startMs: 0, endMs: STILL_MS }))
})).pipe(vibeEditSchema)
