import { Pressable, StyleSheet } from 'react-native'

/** Anything that can be tapped: it has a role and a label, and dims while pressed or disabled. */
export default function Touchable ({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } })
