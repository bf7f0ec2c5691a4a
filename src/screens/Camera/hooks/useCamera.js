import { useCallback, useMemo, useState } from 'react'
import { useAccess } from './useAccess'

/** The chosen mode and lens, and what came of opening them: a `device` that is ready, an `error`, or a `denied` permission. */
export function useCamera ({ isDuet }) {
  const [mode, setMode] = useState('video')
  const [wanted, setLens] = useState(isDuet ? 'front' : 'back')
  const [attempt, setAttempt] = useState(0)
  const [outcome, setOutcome] = useState({})
  const { denied, lenses: all = [], ask } = useAccess(mode)
  const lenses = all.filter((lens) => lens !== 'dual' || (mode === 'video' && !isDuet))
  const lens = lenses.includes(wanted) ? wanted : lenses[0]

  const opening = useMemo(() => ({ key: `${lens}/${mode}/${attempt}` }), [lens, mode, attempt])
  const onReady = useCallback((device) => setOutcome({ opening, device }), [opening])
  const onError = useCallback((error) => setOutcome({ opening, error }), [opening])
  const { device, error } = outcome.opening === opening ? outcome : {}

  const retry = () => ask().then(() => setAttempt(attempt + 1))
  const viewfinder = { lens, mode, onReady, onError }
  return { mode, setMode, lens, setLens, lenses, denied, device, error, retry, key: opening.key, viewfinder }
}
