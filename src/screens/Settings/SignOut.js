import { useQuery } from '@tanstack/react-query'
import { closeSession } from '../../api/accounts'
import CheckWordsForm from '../../components/CheckWordsForm'
import FormScroll from '../../components/FormScroll'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import Callout from '../../components/ui/Callout'
import Text from '../../components/ui/Text'
import { listDrafts } from '../../drafts/store'
import { useMyId } from '../../hooks/useMyId'
import { unsentCount } from '../../outbox/createOutbox'
import { leaveDevice, readPhrase } from '../../session'
import { formatCount } from '../../utils/format'

async function readStakes (userId) {
  const [phrase, drafts, unsent] = await Promise.all([readPhrase(), listDrafts(), unsentCount(userId)])
  const losses = [
    drafts.length && formatCount(drafts.length, 'draft'),
    unsent && formatCount(unsent, 'unsent post or message', 'unsent posts or messages')
  ]
  return { phrase, loss: losses.filter(Boolean).join(' and ') }
}

export default function SignOut () {
  const userId = useMyId()
  const stakes = useQuery({ queryKey: ['signOut'], queryFn: () => readStakes(userId), gcTime: 0 })
  if (!stakes.data) return <Screen title='Sign out'><QueryFallback query={stakes} /></Screen>

  const { phrase, loss } = stakes.data
  return (
    <Screen title='Sign out'>
      <FormScroll>
        <Text tone='muted'>
          This clears Sotto from this device. Only your recovery phrase gets you back in, so enter two of its words first.
        </Text>
        {Boolean(loss) && <Callout icon='warning-outline'>You will lose {loss}.</Callout>}
        <CheckWordsForm phrase={phrase} button={{ title: 'Sign out', kind: 'danger' }} onPassed={() => leaveDevice(closeSession)} />
      </FormScroll>
    </Screen>
  )
}
