import * as z from 'zod'

export const REPORT_REASONS = {
  harassment: 'Harassment or hate',
  sexual: 'Nudity or sexual content',
  violence: 'Violence or self-harm',
  privacy: 'Shares someone’s private life',
  spam: 'Spam or a scam',
  other: 'Something else'
}

export const reportSchema = z.object({
  targetType: z.enum(['post', 'comment', 'user', 'room']),
  targetId: z.guid(),
  reason: z.enum(Object.keys(REPORT_REASONS)).default('other')
})
