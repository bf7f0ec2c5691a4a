import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { SECRET_INPUT } from '../consts'
import TextField from './ui/TextField'

const PAUSE_MS = 250

/** Calls `onSearch` when the typing pauses. */
export default function SearchField ({ onSearch, ...props }) {
  const [text, setText] = useState('')
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text, onSearch])
  return (
    <TextField
      value={text}
      enterKeyHint='search'
      onChangeText={setText}
      style={styles.field}
      {...SECRET_INPUT}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ field: { paddingHorizontal: 16, paddingVertical: 8 } })
