import { useWindowDimensions } from 'react-native'
import { COLUMN_WIDTH } from '../../../consts'

export const useColumnWidth = () => Math.min(useWindowDimensions().width, COLUMN_WIDTH)
