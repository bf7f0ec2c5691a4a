import { addClip, roomLeftMs } from '@sotto/core/edit/operations/addClip'
import { EDIT_LIMITS, MEDIA_LIMITS } from '@sotto/core/limits'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useRef } from 'react'
import { dropCapture } from '../../../device/camera/captures'
import { pickFromLibrary } from '../../../device/library'
import { beginPhotoPost } from '../../../drafts/begin'
import { newId } from '../../../utils/newId'
import { notify, notifyFailure } from '../../../utils/notify'
import { addDuet, addRecording, DUET_COUNTDOWN_MS } from '../recordedClips'

// A player starts a little late, and the recording has to outlast it.
const DUET_SLACK_MS = 1000

function obstacleTo ({ clips }) {
  if (clips.length >= EDIT_LIMITS.clips.max) return EDIT_LIMITS.clips.message
  return roomLeftMs(clips) < EDIT_LIMITS.clipMs.min && EDIT_LIMITS.durationMs.message
}

// Phones don't say when a recorder really began, but a file ends when it is stopped.
const shotsOf = ({ files, requestedAt, stoppedAt }, assets) => assets.map((asset, index) => (
  { asset, startedAt: files[index].startedAt ?? Math.max(requestedAt, stoppedAt - asset.durationMs) }
))

/** The ways that footage enters a reel. */
export function useCapture ({ reel, recording, duetClip }) {
  const sourceStartedAt = useRef(null)
  const { mutate: work, isPending } = useMutation({ mutationFn: (task) => task(), onError: notifyFailure })
  const isPhotoPost = reel.isTab && !reel.project.clips.length

  function withShots (project, shots, requestedAt) {
    if (!duetClip) return addRecording(project, { id: newId(), shots })
    return addDuet(project, { clip: duetClip, shot: shots[0], sourceStartedAt: sourceStartedAt.current ?? requestedAt + DUET_COUNTDOWN_MS })
  }

  const keep = (made) => reel.take(made.files, (project, assets) => withShots(project, shotsOf(made, assets), made.requestedAt))
    .finally(() => made.files.forEach(dropCapture))

  function record (camera) {
    const obstacle = !duetClip && obstacleTo(reel.project)
    if (obstacle) return notify(obstacle)
    const atMost = (ms) => Math.min(MEDIA_LIMITS.recordingMs.max, ms)
    const limitMs = duetClip
      ? DUET_COUNTDOWN_MS + atMost(duetClip.outMs - duetClip.inMs + DUET_SLACK_MS)
      : atMost(roomLeftMs(reel.project.clips))
    sourceStartedAt.current = null
    recording.start(camera, { limitMs, keep })
  }

  const addFile = (file) => reel.take([file], (project, [asset]) => addClip(project, { id: newId(), asset }))

  const addPhoto = async (file) => isPhotoPost ? router.push(`/editor/${await beginPhotoPost(file)}`) : addFile(file)

  const photograph = (camera) => work(async () => {
    const photo = await camera.takePhoto()
    await addPhoto(photo).finally(() => dropCapture(photo))
  })

  async function pick (mode) {
    const isPhoto = mode === 'photo'
    const files = await pickFromLibrary(isPhoto ? { types: ['images'] } : { several: true }).catch(notifyFailure)
    work(async () => {
      for (const file of files ?? []) await (isPhoto ? addPhoto(file) : addFile(file)).catch(notifyFailure)
    })
  }

  return { isBusy: isPending, record, photograph, pick, noteSourceStart: (time) => { sourceStartedAt.current = time } }
}
