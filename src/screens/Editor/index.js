import { Stack } from 'expo-router'
import { lazy, Suspense } from 'react'
import Screen from '../../components/Screen'
import Spinner from '../../components/ui/Spinner'
import { AlwaysDark } from '../../theme'

const Workspace = lazy(() => import('./components/Workspace'))

// A swipe to the right scrubs the timeline, so it must not also go back.
const NO_BACK_SWIPE = { gestureEnabled: false }

export default function Editor ({ draftId }) {
  return (
    <AlwaysDark>
      <Stack.Screen options={NO_BACK_SWIPE} />
      <Screen>
        <Suspense fallback={<Spinner label='Opening the Editor' />}>
          <Workspace key={draftId} draftId={draftId} />
        </Suspense>
      </Screen>
    </AlwaysDark>
  )
}
