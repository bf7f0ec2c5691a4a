import { SvgXml } from 'react-native-svg'
import { stickerXml } from './stickers'

export default function StickerIcon ({ name, size }) {
  return <SvgXml xml={stickerXml(name)} width={size} height={size} />
}
