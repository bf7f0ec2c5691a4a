import { Refusal } from '@sotto/core/limits'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import FormScroll from '../../components/FormScroll'
import PhraseGrid from '../../components/PhraseGrid'
import Screen from '../../components/Screen'
import BlankState from '../../components/ui/BlankState'
import Button from '../../components/ui/Button'
import Callout from '../../components/ui/Callout'
import { hasDeviceLock, passDeviceLock } from '../../device/deviceLock'
import { readPhrase } from '../../session'
import { notifyFailure } from '../../utils/notify'

async function unlockPhrase () {
  if (await hasDeviceLock() && !await passDeviceLock('Show your recovery phrase')) throw new Refusal('Unlock this device to see your phrase')
  return readPhrase()
}

export default function RecoveryPhrase () {
  const { data: hasLock } = useQuery({ queryKey: ['deviceLock'], queryFn: hasDeviceLock })
  const [phrase, setPhrase] = useState(null)
  // Hidden as the app leaves, which keeps it out of the app switcher and from whoever opens the app next.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => status !== 'active' && setPhrase(null))
    return () => subscription.remove()
  }, [])

  const shown = phrase && (
    <>
      <PhraseGrid phrase={phrase} />
      <Callout icon='key-outline'>These words are the only way into your account. If you lose them, nobody can recover it.</Callout>
      <Button kind='neutral' title='Hide phrase' onPress={() => setPhrase(null)} />
    </>
  )
  return (
    <Screen title='Recovery phrase'>
      <FormScroll>
        {hasLock === false && (
          <Callout icon='lock-open-outline'>This device has no lock that Sotto can use, so anyone who holds it can see your phrase.</Callout>
        )}
        {shown || (
          <BlankState
            icon='eye-off-outline'
            title='Make sure nobody is watching'
            message='Anyone who has your twelve words can sign in as you.'
            actions={[{ title: 'Show phrase', onPress: () => unlockPhrase().then(setPhrase, notifyFailure) }]}
          />
        )}
      </FormScroll>
    </Screen>
  )
}
