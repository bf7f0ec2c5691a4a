import * as z from 'zod'
import { COUNT_LIMITS, TEXT_LIMITS } from './limits.js'
import { boundedText } from './text.js'

/** The kind of upload, and so the size limit, behind each type of attachment. */
export const UPLOAD_KINDS = { image: 'image', video: 'video', file: 'file', voice: 'audio' }

/** How many bars a voice message's waveform has. */
export const VOICE_BARS = 32

export const DELETED_USER = { handle: null, displayName: 'Deleted user', avatarKey: null }

const id = z.guid().toLowerCase()

const { groupMembers } = COUNT_LIMITS

export const groupDetailsSchema = z.object({ name: boundedText(TEXT_LIMITS.groupName) })

export const newConversationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('direct'), memberIds: z.array(id).length(1, 'Choose one person') }),
  groupDetailsSchema.partial().extend({
    type: z.literal('group'),
    memberIds: z.array(id).min(1, 'Choose who is in the group').max(groupMembers.max - 1, groupMembers.message)
  })
])

const attachmentSchema = z.object({
  type: z.enum(Object.keys(UPLOAD_KINDS)),
  key: id,
  name: boundedText(TEXT_LIMITS.fileName).nullish(),
  peaks: z.array(z.number().min(0).max(1)).max(VOICE_BARS).optional()
})

export const messageTextSchema = boundedText(TEXT_LIMITS.message)

export const newMessageSchema = z.object({
  conversationId: id,
  clientId: z.string().regex(/^[ -~]{1,128}$/),
  text: messageTextSchema.nullish(),
  attachment: attachmentSchema.nullish()
}).refine((message) => message.text || message.attachment, 'Write a message or attach something')

export const typingSchema = z.object({ conversationId: id })

export const receiptSchema = typingSchema.extend({ messageId: id })
