import { useChange } from '../hooks/useChange'
import Button from './ui/Button'

/** A button that makes one write to the server, and is busy until the screen shows the result. */
export default function ChangeButton ({ change, ...props }) {
  const { mutate, isPending } = useChange(change)
  return <Button isCompact isBusy={isPending} onPress={() => mutate()} {...props} />
}
