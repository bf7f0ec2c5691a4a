import { useEffect, useState } from 'react'

const REDRAW_MS = 100

/** The time since `startedAt`, kept current; 0 without one. */
export function useElapsed (startedAt) {
  const [now, setNow] = useState(0)
  useEffect(() => {
    if (!startedAt) return
    const timer = setInterval(() => setNow(performance.now()), REDRAW_MS)
    return () => clearInterval(timer)
  }, [startedAt])
  return startedAt ? Math.max(0, now - startedAt) : 0
}
