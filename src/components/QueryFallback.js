import { messageOf } from '../utils/notify'
import BlankState from './ui/BlankState'
import Spinner from './ui/Spinner'

/** What to show for a query that has no data: it is loading, gone, or failed. */
export default function QueryFallback ({ query: { error, refetch } }) {
  if (!error) return <Spinner />
  if (error.status === 404) {
    return <BlankState icon='eye-off-outline' title='This isn’t available' message='It was removed, or it isn’t shared with you.' />
  }
  return (
    <BlankState
      icon={error.isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title='Couldn’t load this'
      message={messageOf(error)}
      actions={[{ title: 'Try again', onPress: () => refetch() }]}
    />
  )
}
