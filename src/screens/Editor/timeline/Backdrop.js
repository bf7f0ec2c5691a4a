import { memo } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { select } from '../state'
import { onTap } from './drag'

const deselect = onTap(() => select(null))

/** The empty ground, where a tap ends the selection. Assistive tools have the Deselect button. */
export default memo(function Backdrop () {
  return <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={deselect} style={styles.backdrop} />
})

const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: 0, cursor: 'auto' } })
