import * as z from 'zod'
import { photoEditSchema, vibeEditSchema } from './edit/schema.js'
import { COUNT_LIMITS, TEXT_LIMITS } from './limits.js'
import { boundedText } from './text.js'

export const AUDIENCES = ['public', 'friends', 'circle', 'room']

const caption = boundedText(TEXT_LIMITS.caption)

const details = {
  caption: caption.default(''),
  topicIds: z.array(z.uuid()).max(COUNT_LIMITS.topics.max, COUNT_LIMITS.topics.message).default([]),
  audience: z.enum(AUDIENCES, 'Choose who can see this'),
  circleId: z.uuid().nullish(),
  roomId: z.uuid().nullish(),
  allowRemix: z.boolean().default(false),
  allowComments: z.boolean().default(true)
}

const withAudienceTarget = (schema) => schema
  .refine((post) => post.audience !== 'circle' || post.circleId, { message: 'Choose a circle', path: ['circleId'] })
  .refine((post) => post.audience !== 'room' || post.roomId, { message: 'Choose a room', path: ['roomId'] })

/** What the Post composer asks for. */
export const postDetailsSchema = withAudienceTarget(z.object(details))

const postOf = (kind, project) => z.object({ ...details, clientId: z.guid(), kind: z.literal(kind), project })

export const newPostSchema = withAudienceTarget(
  z.discriminatedUnion('kind', [postOf('vibe', vibeEditSchema), postOf('photo', photoEditSchema)])
)

export const postChangesSchema = z.object({ caption, allowRemix: z.boolean(), allowComments: z.boolean() }).partial()
