import { REPORT_REASONS } from '@sotto/core/report'

// Mail leaves our server, so it carries ids only: no content and no handles.
export default async function mailReport ({ mail, settings, payload: { targetType, targetId, reason } }) {
  await mail?.send({
    to: settings.operatorEmail,
    subject: `Sotto: a ${targetType} was reported`,
    text: [
      `Reason: ${REPORT_REASONS[reason]}`,
      'See it: npm run operator -- reports',
      `Take it down: npm run operator -- takedown ${targetType} ${targetId}`
    ].join('\n')
  })
}
