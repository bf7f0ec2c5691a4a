import { roomForTake, spanOfTake } from '@sotto/core/edit/operations/takes'
import { useAtom } from 'jotai'
import { useEffect, useEffectEvent } from 'react'
import { feelTick } from '../../../../device/haptics'
import { readDraft, saveDraft } from '../../../../drafts/store'
import { useRecorder } from '../../../../hooks/useRecorder'
import { store } from '../../../../state'
import { notify, notifyFailure } from '../../../../utils/notify'
import { applyEdit, clock, draftIdAtom, projectAtom } from '../../state'
import { importTake } from '../importSound'
import { playFrom, whenPlayingEnds } from '../playSpan'
import { isSavingTakeAtom, takePlanAtom } from '../state'

const COUNT_FROM = 3

function planTake (replacedId) {
  const project = store.get(projectAtom)
  const replaced = project.takes.find((take) => take.id === replacedId)
  const room = roomForTake(project, replaced ? spanOfTake(project, replaced).startMs : clock.now(), replacedId)
  return { ...room, replacedId, draftId: store.get(draftIdAtom) }
}

// Another draft may be open by the time a take is ready.
async function editDraft (draftId, operation) {
  if (draftId === store.get(draftIdAtom)) applyEdit(operation)
  else await saveDraft(draftId, { project: operation((await readDraft(draftId)).project) })
}

function phaseOf (status, plan, isSaving) {
  if (isSaving) return 'saving'
  if (status !== 'recording') return status
  return plan?.cueMs ? 'recording' : 'counting'
}

/**
 * Records takes. The microphone runs through the countdown, so it has woken by the first word, and `cueMs` notes where
 * in the recording the picture started. `phase` is 'idle', 'denied', 'starting', 'counting', 'recording' or 'saving'.
 */
export function useVoiceover (onKept) {
  const [plan, setPlan] = useAtom(takePlanAtom)
  const [isSaving, setSaving] = useAtom(isSavingTakeAtom)
  const recorder = useRecorder({ isExact: true, onInterrupted: (recording) => keep(recording, plan) })

  async function keep (stopping, take) {
    clock.pause()
    setPlan(null)
    setSaving(true)
    try {
      const recording = await stopping
      if (!recording || !take?.cueMs) return
      const { id, operation, warning } = await importTake(take.draftId, recording, take)
      await editDraft(take.draftId, operation)
      onKept(id)
      if (warning) notify(warning)
    } catch (error) {
      notifyFailure(error)
    } finally {
      setSaving(false)
    }
  }

  const stop = () => keep(recorder.stop(), plan)

  async function record (replacedId) {
    const take = planTake(replacedId)
    clock.pause()
    clock.seek(take.startMs)
    setPlan(take)
    if (!await recorder.start()) setPlan(null)
  }

  const phase = phaseOf(recorder.status, plan, isSaving)
  const count = phase === 'counting' ? Math.max(0, COUNT_FROM - Math.floor(recorder.durationMs / 1000)) : null

  const roll = useEffectEvent(() => {
    playFrom(plan.startMs)
    setPlan({ ...plan, cueMs: recorder.elapsedMs() - (clock.now() - plan.startMs) })
  })
  useEffect(() => {
    if (count === 0) roll()
    else if (count) feelTick()
  }, [count])

  const reachEnd = useEffectEvent(() => store.get(takePlanAtom) && stop())
  const endMs = phase === 'recording' ? plan.endMs : null
  useEffect(() => endMs ? whenPlayingEnds(endMs, () => reachEnd()) : undefined, [endMs])
  useEffect(() => () => setPlan(null), [setPlan])

  return { phase, count, plan, level: recorder.level, stop, record: (replacedId) => record(replacedId).catch(notifyFailure) }
}
