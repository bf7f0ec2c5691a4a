import { NEUTRAL } from '@sotto/core/edit/grade'
import { Image } from 'expo-image'
import { VideoView } from 'expo-video'
import { StyleSheet, View } from 'react-native'
import { DARK } from '../../../theme/palettes'
import { gradeStyle } from './gradeStyle'

const percent = (fraction) => `${100 * fraction}%`

const placed = ({ x, y, width, height }, whole) => ({
  position: 'absolute',
  left: percent(x / whole.width),
  top: percent(y / whole.height),
  width: percent(width / whole.width),
  height: percent(height / whole.height)
})

const moved = ({ x, y }, { width, height }) => [{ translateX: x * width }, { translateY: y * height }]

function Graded ({ grade = NEUTRAL, children }) {
  const { filter, wash } = grade === NEUTRAL ? {} : gradeStyle(grade)
  return (
    <>
      <View collapsable={false} style={[styles.fill, { filter }]}>{children}</View>
      {wash && <View style={[styles.fill, wash]} />}
    </>
  )
}

// Only a texture view takes filters, transforms and opacity.
function Source ({ source: { player, uri }, crop }) {
  const style = crop ? placed({ x: -crop.x, y: -crop.y, width: 1, height: 1 }, crop) : styles.fill
  return player
    ? <VideoView player={player} surfaceType='textureView' contentFit='fill' nativeControls={false} useExoShutter={false} style={style} />
    : <Image source={uri} contentFit='fill' cachePolicy='memory' style={style} />
}

function Pane ({ source, pane, shot }) {
  return (
    <View style={[styles.clipped, pane ? { ...placed(pane.box, shot.frame), zIndex: pane.index } : styles.fill]}>
      <Graded grade={shot?.filter}><Source source={source} crop={pane?.crop} /></Graded>
    </View>
  )
}

const WAITING = { x: 0, y: 0, reveal: 1, opacity: 1, panes: [] }

function Clip ({ id, shot, sources, size }) {
  const depth = shot ? shot.layers.findIndex(({ slot }) => slot.clip.id === id) : -1
  const { reveal, opacity, panes, ...pose } = shot?.layers[depth] ?? WAITING
  const backdrop = sources.find(({ key }) => key === shot?.backdrop?.key)
  const window = { zIndex: 2 * depth + 2, opacity, transform: moved({ x: pose.x + 1 - reveal, y: pose.y }, size) }
  return (
    <View testID={`clip ${id}`} needsOffscreenAlphaCompositing style={[styles.fill, styles.clipped, window]}>
      <View style={[styles.fill, styles.clipped, { backgroundColor: shot?.color, transform: moved({ x: reveal - 1, y: 0 }, size) }]}>
        {backdrop && <Source source={backdrop} crop={backdrop.crop} />}
        {sources.filter(({ slot }) => slot?.clip.id === id).map((source) => (
          <Pane key={source.key} source={source} pane={panes.find(({ key }) => key === source.key)} shot={shot} />
        ))}
      </View>
    </View>
  )
}

/** A shot's clips as views. A coming clip waits behind a curtain, since a view that isn't drawn gets no first frame. */
export default function ClipViews ({ shot, sources, size }) {
  const clipIds = new Set([...sources, ...shot?.layers ?? []].flatMap(({ slot }) => slot?.clip.id ?? []))
  return (
    <View style={[styles.fill, styles.clipped]}>
      <Graded grade={shot?.grade}>
        <View collapsable={false} style={[styles.fill, shot && { transform: [...moved(shot.camera, size), { scale: shot.camera.zoom }] }]}>
          <View style={[styles.fill, styles.curtain]} />
          {[...clipIds].map((id) => <Clip key={id} id={id} shot={shot} sources={sources} size={size} />)}
        </View>
      </Graded>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  clipped: { overflow: 'hidden' },
  curtain: { zIndex: 1, backgroundColor: DARK.media }
})
