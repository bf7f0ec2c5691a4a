import { useEffect, useState } from 'react'
import CheckWordsForm from '../../../components/CheckWordsForm'
import FormScroll from '../../../components/FormScroll'
import PhraseGrid from '../../../components/PhraseGrid'
import Screen from '../../../components/Screen'
import Button from '../../../components/ui/Button'
import Callout from '../../../components/ui/Callout'
import Spinner from '../../../components/ui/Spinner'
import Text from '../../../components/ui/Text'
import { confirmSession, readPhrase } from '../../../session'
import { notifyFailure } from '../../../utils/notify'

export default function PhraseStep () {
  const [phrase, setPhrase] = useState(null)
  const [isChecking, setChecking] = useState(false)
  useEffect(() => { readPhrase().then(setPhrase, notifyFailure) }, [])

  if (!phrase) return <Screen><Spinner /></Screen>
  if (isChecking) {
    return (
      <Screen title='Check your copy' onBack={() => setChecking(false)}>
        <FormScroll>
          <Text tone='muted'>Enter these two words from the phrase you wrote down.</Text>
          <CheckWordsForm phrase={phrase} button={{ title: 'Confirm' }} onPassed={confirmSession} />
        </FormScroll>
      </Screen>
    )
  }
  return (
    <Screen title='Recovery phrase' left={false}>
      <FormScroll>
        <Text tone='muted'>Write these twelve words down, in order, and keep them to yourself.</Text>
        <PhraseGrid phrase={phrase} />
        <Callout icon='key-outline'>If you lose this phrase, your account cannot be recovered. Not even by us.</Callout>
        <Button title='I’ve written it down' onPress={() => setChecking(true)} />
      </FormScroll>
    </Screen>
  )
}
