import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import SourceTiles from './SourceTiles'

export default function AddSheet () {
  return (
    <ToolSheet title='Add clips'>
      <SheetBody hint='New clips go at the end. Every Vibe you add is credited on your post.'><SourceTiles /></SheetBody>
    </ToolSheet>
  )
}
