import { useEffect, useRef, useState } from 'react'
import { feelTap } from '../../../device/haptics'
import { notifyFailure } from '../../../utils/notify'

// A phone's recorder that is stopped before it has really started gives no file, or misses the stop.
const SHORTEST_MS = 700

/**
 * One recording at a time. However it ends, `keep({ files, requestedAt, stoppedAt })` gets what was recorded.
 * `startedAt` is set while it runs, and `stop()` resolves once it is kept.
 */
export function useRecording () {
  const [state, setState] = useState({})
  const running = useRef(null)

  async function run (camera, { limitMs, keep }, handle) {
    const { finished, stop } = camera.record()
    const requestedAt = performance.now()
    let stoppedAt
    function halt () {
      if (stoppedAt) return
      stoppedAt = performance.now()
      stop()
    }
    const timers = [setTimeout(halt, Math.max(limitMs, SHORTEST_MS))]
    handle.halt = () => {
      const earlyMs = requestedAt + SHORTEST_MS - performance.now()
      return earlyMs > 0 ? timers.push(setTimeout(halt, earlyMs)) : halt()
    }
    setState({ isBusy: true, startedAt: requestedAt, limitMs })
    const files = await finished.finally(() => {
      stoppedAt ??= performance.now()
      timers.forEach(clearTimeout)
    })
    setState({ isBusy: true })
    feelTap()
    await keep({ files, requestedAt, stoppedAt })
  }

  function start (camera, options) {
    if (running.current) return
    feelTap()
    const handle = running.current = {}
    handle.kept = run(camera, options, handle).catch(notifyFailure).finally(() => {
      running.current = null
      setState({})
    })
  }

  async function stop () {
    running.current?.halt?.()
    await running.current?.kept
  }

  useEffect(() => () => { running.current?.halt?.() }, [])

  return { ...state, start, stop }
}
