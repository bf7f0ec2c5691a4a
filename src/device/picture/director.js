import { FRAME_MS, frameShownAt, frameStartMs } from '@sotto/core/edit/format'
import { resolve } from '@sotto/core/edit/resolve'
import { frameCountOf } from '@sotto/core/edit/timeline'
import { createCast } from './cast'
import { clipsAfter, framesSoonDue, withinBudget } from './lookahead'
import { openArt } from './overlays/art'
import { panesIn, shotAt, withArtKey } from './shot'

// A phone's player takes about this long to get moving, so it is started that much before its cut.
const HEAD_START_MS = 70

/**
 * Keeps a stage showing a project at the clock's time. The last picture stays up until the next is whole, so nothing
 * flashes. `onStatus` hears `{ isBusy }`, and with each picture its `overlays` and the `faults` of whatever is missing from it.
 */
export function createDirector ({ stage, clock, uriOf, onStatus }) {
  const cast = createCast(open, () => present({ hasNews: true }))
  let view = null
  let take = null
  let shownPanes = []
  let isStopped = false

  async function open (role, events) {
    if (!role.asset) return openArt(role)
    if (role.asset.canPreview === false) throw new Error('This device has no decoder for the file')
    const uri = await uriOf(role.asset)
    return role.asset.type === 'image' ? stage.openStill(uri, role) : stage.openVideo(uri, role, events)
  }

  const frameNow = () => Math.min(frameShownAt(clock.now()), frameCountOf(view.edit.clips) - 1)

  function planTake (frameNumber) {
    const { project, edit } = view
    const isPlaying = clock.isPlaying()
    const shot = shotAt(project, edit, frameNumber)
    const [next = [], later = []] = clipsAfter(project, edit, frameStartMs(frameNumber))
    const panes = withinBudget([...panesIn(shot), ...isPlaying ? next : []], [...next, ...shownPanes, ...later])
    const backdrops = shot.backdrop ? [shot.backdrop] : []
    cast.keep([...panes, ...backdrops, ...edit.overlays.map(withArtKey)])
    return { view, frameNumber, isPlaying, shot, panes, roles: [...panesIn(shot), ...backdrops, ...shot.overlays] }
  }

  function cueOf ({ ms, slot, box, crop }) {
    const now = frameStartMs(take.frameNumber)
    const isRunning = take.isPlaying && now > slot.startMs - HEAD_START_MS && now < slot.endMs - 1.5 * FRAME_MS
    const width = box.width / crop.width * take.view.pixelWidth / take.shot.frame.width
    const { speed } = slot.clip
    const framesAhead = take.isPlaying ? framesSoonDue(slot, take.frameNumber) : 0
    return { ms, rate: isRunning ? speed : 0, stepMs: speed * FRAME_MS, framesAhead, width, isPaused: !take.isPlaying }
  }

  function show ({ shot, roles }) {
    stage.show(shot, cast.pictureOf)
    shownPanes = panesIn(shot)
    onStatus({
      isBusy: false,
      overlays: shot.overlays.filter(cast.pictureOf).map((overlay) => ({ id: overlay.id, ...cast.pictureOf(overlay).size })),
      faults: roles.filter(cast.errorOf).map((role) => ({ key: role.key, box: role.slot && role.box, error: cast.errorOf(role) }))
    })
  }

  // Paused, only the exact frame will do. Playing, a late picture beats a frozen one.
  function present ({ hasNews }) {
    take.panes.forEach((pane) => cast.cue(pane, cueOf(pane)))
    if (!take.roles.every(take.isPlaying && hasNews ? cast.canShow : cast.isSettled)) return
    take.isShown = true
    show(take)
    if (!take.isPlaying) follow()
  }

  function follow () {
    if (!view || isStopped) return
    const isPlaying = clock.isPlaying()
    const isSameMode = take?.isPlaying === isPlaying
    if (isSameMode && (isCurrent() || isScrubInFlight())) return
    take = planTake(frameNow())
    present({ hasNews: false })
    if (!take.isShown && !isPlaying) onStatus({ isBusy: true })
  }

  const isCurrent = () => take.view === view && take.frameNumber === frameNow()

  // A frame on its way is waited for, or a fast scrub would give up on every one and show none.
  const isScrubInFlight = () => !take.isPlaying && !take.isShown

  const unsubscribe = clock.subscribe(follow)
  return {
    setProject (project, pixelWidth) {
      view = { project, edit: resolve(project), pixelWidth }
      follow()
    },
    stop () {
      isStopped = true
      unsubscribe()
      cast.keep([])
    }
  }
}
