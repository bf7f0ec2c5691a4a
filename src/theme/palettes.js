// Drawn over footage, which doesn't change with the theme.
const ON_MEDIA = { media: '#000000', onMedia: '#FFFFFF', mediaScrim: 'rgba(0, 0, 0, 0.62)', clear: 'rgba(0, 0, 0, 0)' }

export const LIGHT = {
  ...ON_MEDIA,
  isDark: false,
  background: '#FFFFFF',
  surface: '#F7F4F5',
  raised: '#FFFFFF',
  border: '#E7E1E3',
  outline: '#90868A',
  text: '#1E181A',
  muted: '#675D61',
  accent: '#C93A56',
  accentText: '#B02A45',
  accentTint: '#FAEBEE',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerTint: '#FBEAE8',
  success: '#1B7547',
  backdrop: 'rgba(20, 14, 16, 0.45)',
  shadow: '0 4px 16px rgba(30, 24, 26, 0.16)'
}

export const DARK = {
  ...ON_MEDIA,
  isDark: true,
  background: '#121011',
  surface: '#201C1E',
  raised: '#1A1718',
  border: '#332D30',
  outline: '#7C7276',
  text: '#F7F2F3',
  muted: '#ADA3A7',
  accent: '#FF7A8F',
  accentText: '#FF7A8F',
  accentTint: '#3A2227',
  onAccent: '#2B0A11',
  danger: '#FF8F82',
  dangerTint: '#3D211E',
  success: '#6FD69E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 4px 16px rgba(0, 0, 0, 0.6)'
}
