import { View } from 'react-native'
import { AlwaysDark, RADIUS, themedStyles } from '../theme'
import Icon from './ui/Icon'
import Text from './ui/Text'
import Tile from './ui/Tile'

/** A column of buttons over footage, on a ground dark enough for any picture. */
export function Rail ({ style, children }) {
  const styles = useStyles()
  return <AlwaysDark><View style={[styles.rail, style]}>{children}</View></AlwaysDark>
}

/** `title` is a word or a count; a count of 0 is left out. */
export function RailButton ({ icon, title, label = title, tone = 'onMedia', isBusy, ...props }) {
  const styles = useStyles()
  return (
    <Tile label={label} aria-busy={isBusy} style={[styles.button, isBusy && styles.busy]} {...props}>
      <Icon name={icon} size={24} tone={tone} />
      {Boolean(title) && <Text variant='tag' tone='onMedia' maxFontSizeMultiplier={1.1}>{title.toLocaleString()}</Text>}
    </Tile>
  )
}

const useStyles = themedStyles((theme) => ({
  rail: { width: 52, gap: 4, paddingVertical: 8, borderRadius: RADIUS.tile, backgroundColor: theme.mediaScrim },
  button: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  busy: { opacity: 0.5 }
}))
