import * as z from 'zod'
import { TEXT_LIMITS } from './limits.js'
import { boundedText } from './text.js'

export const roomTextSchema = z.object({
  name: boundedText(TEXT_LIMITS.roomName),
  description: boundedText(TEXT_LIMITS.roomDescription)
})

export const roomSchema = roomTextSchema.extend({
  visibility: z.enum(['private', 'public']),
  canViewMedia: z.enum(['members', 'anyone']),
  canComment: z.enum(['members', 'admins', 'off']),
  canPostMedia: z.enum(['members', 'admins'])
})

export const ROOM_DEFAULTS = {
  description: '',
  visibility: 'private',
  canViewMedia: 'members',
  canComment: 'members',
  canPostMedia: 'members'
}
