import { clamp } from '@sotto/core/numbers'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { captureMicrophone } from '../device/audioInput'
import { notifyFailure } from '../utils/notify'

const METER_MS = 80
const METER_FLOOR_DB = -60

const at = (status) => ({ status, level: 0, durationMs: 0 })

/**
 * Records the microphone. `status` is 'idle', 'starting', 'recording' or 'denied', and `level` runs from 0 to 1.
 * `start()` resolves to whether recording began. `stop()` resolves to a picked file with its `durationMs`, or to
 * null if there is none yet. When a call, leaving the app or unmounting ends a recording, `onInterrupted` gets it.
 * With `isExact` a browser records without voice processing, and loses nothing at the end.
 */
export function useRecorder ({ isExact, onInterrupted } = {}) {
  const [state, setState] = useState(at('idle'))
  const attempt = useRef(null)

  async function start () {
    if (attempt.current) return false
    const mine = attempt.current = {}
    let status = 'idle'
    setState(at('starting'))
    try {
      const live = await captureMicrophone({ isExact })
      if (!live) status = 'denied'
      else if (mine.isStopped) await live.finish()
      else [mine.live, status] = [live, 'recording']
    } catch (error) {
      notifyFailure(error)
    }
    if (!mine.live) attempt.current = null
    setState(at(status))
    return status === 'recording'
  }

  async function stop () {
    const mine = attempt.current
    if (!mine || mine.isStopped) return null
    mine.isStopped = true
    if (!mine.live) return null
    const { durationMs } = mine.live.read()
    setState(at('idle'))
    return { ...await mine.live.finish().finally(() => { attempt.current = null }), durationMs }
  }

  const interrupt = useEffectEvent(() => stop().then((recording) => recording && onInterrupted?.(recording), notifyFailure))

  const isRecording = state.status === 'recording'
  useEffect(() => {
    if (!isRecording) return
    const meter = setInterval(() => {
      if (attempt.current?.isStopped ?? !attempt.current?.live) return
      const { isLive, durationMs, db } = attempt.current.live.read()
      if (isLive) setState({ status: 'recording', durationMs, level: clamp(1 - db / METER_FLOOR_DB, 0, 1) })
      else interrupt()
    }, METER_MS)
    const leaving = AppState.addEventListener('change', (appState) => appState === 'background' && interrupt())
    return () => {
      clearInterval(meter)
      leaving.remove()
    }
  }, [isRecording])

  useEffect(() => () => { interrupt() }, [])

  return { ...state, start, stop, elapsedMs: () => attempt.current?.live?.read().durationMs ?? 0 }
}
