import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { sessionAtom } from '../../state'
import IdentityStep from './components/IdentityStep'
import PhraseStep from './components/PhraseStep'
import WelcomeStep from './components/WelcomeStep'

export default function Onboarding () {
  const session = useAtomValue(sessionAtom)
  const [hasBegun, setBegun] = useState(false)
  if (session && !session.isConfirmed) return <PhraseStep />
  return hasBegun ? <IdentityStep onBack={() => setBegun(false)} /> : <WelcomeStep onBegin={() => setBegun(true)} />
}
