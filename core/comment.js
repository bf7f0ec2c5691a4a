import * as z from 'zod'
import { TEXT_LIMITS } from './limits.js'
import { boundedText } from './text.js'

export const commentSchema = z.object({ text: boundedText(TEXT_LIMITS.comment) })
