import { replaceEqualDeep } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useLayoutEffect, useRef, useState } from 'react'
import { PixelRatio, View } from 'react-native'
import { assetUri } from '../../drafts/assets'
import { usePictureKit } from '../../hooks/usePictureKit'
import { RADIUS, themedStyles } from '../../theme'
import Button from '../ui/Button'
import Spinner from '../ui/Spinner'
import Faults, { Notice } from './Faults'

function Staged ({ kit: { Stage, createDirector }, draftId, project, clock, size, setStatus }) {
  const stage = useRef(null)
  const [director, setDirector] = useState(null)
  const isFocused = useIsFocused()

  // A covered screen holds no decoders.
  useEffect(() => {
    if (!isFocused) return
    const started = createDirector({
      stage: stage.current,
      clock,
      uriOf: (asset) => assetUri(draftId, asset),
      onStatus: (news) => setStatus((status) => replaceEqualDeep(status, { ...status, ...news }))
    })
    setDirector(started)
    return started.stop
  }, [createDirector, clock, draftId, isFocused, setStatus])

  useLayoutEffect(() => director?.setProject(project, size.width * PixelRatio.get()), [director, project, size.width])

  return <Stage ref={stage} size={size} />
}

/** A project's picture at a clock's time, silent. `onOverlays` hears the `{ id, width, height }` of the texts and stickers in it. */
export default function Picture ({ label, project, size, onOverlays, ...props }) {
  const styles = useStyles()
  const kit = usePictureKit()
  const [{ isBusy, overlays, faults }, setStatus] = useState({ isBusy: true })
  useLayoutEffect(() => { if (overlays) onOverlays?.(overlays) }, [overlays, onOverlays])
  if (kit.data?.canDraw === false) {
    return <View style={[styles.frame, size]}><Notice text='Turn on WebGL in this browser to see the picture' style={styles.cover} /></View>
  }
  return (
    <View style={[styles.frame, size]}>
      <View role='img' aria-label={label} aria-busy={isBusy} style={size}>
        {kit.data && <Staged kit={kit.data} project={project} size={size} setStatus={setStatus} {...props} />}
      </View>
      {faults && <Faults faults={faults} project={project} size={size} />}
      {!faults && !kit.isError && <View style={styles.cover}><Spinner label='Loading the picture' /></View>}
      {kit.isError && (
        <Notice text='The picture couldn’t be loaded' style={styles.cover}>
          <Button title='Retry' kind='tinted' isCompact onPress={() => kit.refetch()} />
        </Notice>
      )}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: theme.media },
  cover: { position: 'absolute', inset: 0 }
}))
