import { Figtree_400Regular as regular } from '@expo-google-fonts/figtree/400Regular'
import { Figtree_600SemiBold as semibold } from '@expo-google-fonts/figtree/600SemiBold'
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'
import { FONT } from './scale'

export const FONT_FILES = { [FONT.regular]: regular, [FONT.semibold]: semibold, Ionicons }
