import { VOICE_BARS } from '@sotto/core/chat'
import { MEDIA_LIMITS } from '@sotto/core/limits'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useRecorder } from '../../../hooks/useRecorder'
import { sendAttachment } from '../../../outbox/messages'
import { notify, notifyFailure } from '../../../utils/notify'

const SHORTEST_MS = 500
const LIMIT = MEDIA_LIMITS.voiceMessageMs

const peaksOf = (levels) => Array.from({ length: VOICE_BARS }, (_, bar) => {
  const span = levels.slice(Math.floor(bar * levels.length / VOICE_BARS), Math.ceil((bar + 1) * levels.length / VOICE_BARS))
  return Number(Math.max(0, ...span).toFixed(2))
})

/** A voice message in the making. One that a call or the time limit ends is kept, for the member to send or discard. */
export function useVoiceRecording (conversationId) {
  const [kept, setKept] = useState(null)
  const [wantsHelp, setWantsHelp] = useState(false)
  const { status, level, durationMs, start, stop } = useRecorder({ onInterrupted: setKept })
  const levels = useRef([])
  const isRecording = status === 'recording'

  const measure = useEffectEvent(() => {
    levels.current.push(level)
    if (durationMs < LIMIT.max) return
    stop().then(setKept, notifyFailure)
    notify(LIMIT.message)
  })
  useEffect(() => { if (durationMs) measure() }, [durationMs])

  async function take () {
    const peaks = peaksOf(levels.current.splice(0))
    setKept(null)
    return { recording: kept ?? await stop(), peaks }
  }

  async function send () {
    const { recording, peaks } = await take()
    if (!recording) return
    if (recording.durationMs < SHORTEST_MS) return notify('Hold the microphone while you speak')
    const durationSec = recording.durationMs / 1000
    await sendAttachment(conversationId, recording, { type: 'voice', name: 'Voice message.m4a', durationSec, peaks })
  }

  function begin () {
    setWantsHelp(true)
    start()
  }

  return {
    isRecording,
    isOpen: isRecording || status === 'starting' || Boolean(kept),
    needsHelp: wantsHelp && status === 'denied',
    level,
    durationMs: kept?.durationMs ?? durationMs,
    begin,
    send: () => send().catch(notifyFailure),
    discard: () => take().catch(notifyFailure),
    closeHelp: () => setWantsHelp(false)
  }
}
