import { messageOf } from '../utils/notify'
import Row from './ui/Row'
import Spinner from './ui/Spinner'

/** Stands in a form for the part of it whose query has no data. */
export default function RowFallback ({ query: { error, refetch } }) {
  return error ? <Row icon='refresh' title='Try again' detail={messageOf(error)} onPress={() => refetch()} /> : <Spinner />
}
