import { useEffect } from 'react'
import { holdStills } from '../../../components/AssetStill'
import { clock } from '../state'

/** Decoding filmstrip stills takes time from the preview, so they wait while it plays. */
export function useSmoothPlayback () {
  useEffect(() => {
    let release
    const unsubscribe = clock.subscribe((event) => {
      if (event === 'play') release = holdStills()
      if (event === 'pause') release?.()
    })
    return () => {
      unsubscribe()
      release?.()
    }
  }, [])
}
