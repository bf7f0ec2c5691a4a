import Ionicons from '@react-native-vector-icons/ionicons/static'
import { useTheme } from '../../theme'

export default function Icon ({ name, size = 22, tone = 'text', style }) {
  const theme = useTheme()
  return <Ionicons aria-hidden name={name} size={size} color={theme[tone]} style={style} />
}
