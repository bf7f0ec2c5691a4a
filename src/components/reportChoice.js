import { REPORT_REASONS } from '@sotto/core/report'
import { sendReport } from '../api/reports'
import { openMenu } from '../utils/dialogs'
import { notify, notifyFailure } from '../utils/notify'

const thank = () => notify('Reported. The people who run Sotto will take a look.')

/** A choice for `openMenu` that asks why, then reports a post, comment, user or room. */
export function reportChoice (targetType, targetId) {
  const choices = Object.entries(REPORT_REASONS).map(([reason, label]) => (
    { label, onPress: () => sendReport({ targetType, targetId, reason }).then(thank, notifyFailure) }
  ))
  return { label: 'Report', icon: 'flag-outline', isDestructive: true, onPress: () => openMenu({ title: 'What’s wrong with it?', choices }) }
}
