import { FPS } from '@sotto/core/edit/format'

/** Numbers frames from zero, one tick each. */
const RENUMBER = [`settb=1/${FPS}`, 'setpts=N']

export const HOLD = 'tpad=stop=-1:stop_mode=clone'

/** Holds the last frame, or drops the extra ones, to give exactly `count`. */
export const lasting = (count) => [HOLD, `trim=end_frame=${count}`, ...RENUMBER]

/** Neighbouring items with the same key, grouped. */
export function runsOf (items, keyOf) {
  const runs = []
  items.forEach((item, index) => {
    if (index && keyOf(item) === keyOf(items[index - 1])) runs.at(-1).push(item)
    else runs.push([item])
  })
  return runs
}

/** Sends each run of a stream's frames through filters of its own, so that no frame pays for another's. */
export function byRuns (graph, stream, runs, draw) {
  if (runs.length === 1) return draw(stream, runs[0])
  let frames = 0
  const ends = runs.slice(0, -1).map((run) => (frames += run.length))
  const parts = graph.fork(stream, [`segment=frames=${ends.join('|')}`], runs.length)
  const drawn = parts.map((part, index) => draw(graph.pipe(part, RENUMBER), runs[index]))
  return graph.pipe(drawn, [`concat=n=${runs.length}`, ...RENUMBER])
}

/** An FFmpeg expression that gives each frame its own one of `values`. */
export function perFrame (values, first = 0) {
  if (values.every((value) => value === values[0])) return String(Number(Number(values[0]).toFixed(5)))
  const half = Math.ceil(values.length / 2)
  return `if(lt(t*${FPS},${first + half - 0.5}),${perFrame(values.slice(0, half), first)},${perFrame(values.slice(half), first + half)})`
}

/** The option that turns a filter on for the frames whose flag is set. */
export const enabledFor = (flags) => `enable='${perFrame(flags.map(Boolean))}'`
