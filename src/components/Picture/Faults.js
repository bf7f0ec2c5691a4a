import { frameOf } from '@sotto/core/edit/project'
import { Refusal } from '@sotto/core/limits'
import { View } from 'react-native'
import { themedStyles } from '../../theme'
import Icon from '../ui/Icon'
import Text from '../ui/Text'

const NO_PREVIEW = 'No preview on this device. It will still be in your post.'

const ROOM_FOR_WORDS = 110

export function Notice ({ text, hasRoom = true, style, children }) {
  const styles = useStyles()
  return (
    <View role='note' aria-label={text} style={[styles.notice, style]}>
      <Icon name='eye-off-outline' tone='onMedia' />
      {hasRoom && <Text variant='caption' tone='onMedia' style={styles.words}>{text}</Text>}
      {children}
    </View>
  )
}

/** Marks what is missing from the picture: a clip in its own place, a font or a background along the bottom. */
export default function Faults ({ faults, project, size }) {
  const styles = useStyles()
  const scale = size.width / frameOf(project).width
  return faults.map(({ key, box, error }) => {
    const place = box && { left: box.x * scale, top: box.y * scale, width: box.width * scale, height: box.height * scale }
    const text = error instanceof Refusal ? error.message : NO_PREVIEW
    return <Notice key={key} text={text} hasRoom={(place ?? size).width >= ROOM_FOR_WORDS} style={place ?? styles.strip} />
  })
}

const useStyles = themedStyles((theme) => ({
  notice: { position: 'absolute', alignItems: 'center', justifyContent: 'center', gap: 4, padding: 8 },
  words: { textAlign: 'center' },
  strip: { left: 0, right: 0, bottom: 0, backgroundColor: theme.mediaScrim }
}))
