import { PEAKS_PER_SECOND } from '@sotto/core/edit/levels'
import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'

const BAR_WIDTH = 2
const BAR_PITCH = 4

const indexAt = (ms) => Math.floor(ms * PEAKS_PER_SECOND / 1000)

// Halfway between the mean and the highest: the highest alone draws loud music as a solid block.
function heightBetween (peaks, first, end, loops) {
  let [highest, total] = [0, 0]
  const count = Math.max(1, end - first)
  for (let index = first; index < first + count; index++) {
    const peak = peaks[loops ? index % peaks.length : index] ?? 0
    highest = Math.max(highest, peak)
    total += peak
  }
  return (highest + total / count) / 2
}

/** The stretch of a sound from `fromMs` to `toMs`, as bars. Without `peaks` it is a dotted line. */
export default memo(function Waveform ({ peaks = [], fromMs, toMs, loops, width, height, color }) {
  const msPerBar = (toMs - fromMs) * BAR_PITCH / width
  const bars = Array.from({ length: Math.floor(width / BAR_PITCH) }, (_, bar) => {
    const startMs = fromMs + bar * msPerBar
    const length = Math.max(0.1, heightBetween(peaks, indexAt(startMs), indexAt(startMs + msPerBar), loops) * (height - BAR_WIDTH))
    return `M${(bar + 0.5) * BAR_PITCH} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`
  })
  return (
    <Svg aria-hidden width={Math.max(0, width)} height={height}>
      <Path d={bars.join('')} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap='round' />
    </Svg>
  )
})
