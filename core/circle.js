import * as z from 'zod'
import { COUNT_LIMITS, TEXT_LIMITS } from './limits.js'
import { boundedText } from './text.js'

const { circleMembers } = COUNT_LIMITS

export const circleSchema = z.object({
  name: boundedText(TEXT_LIMITS.circleName),
  memberIds: z.array(z.uuid()).max(circleMembers.max, circleMembers.message)
})
