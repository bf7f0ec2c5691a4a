import PagedList from './PagedList'

const PADDING = { paddingVertical: 8 }

export default function PagedRows (props) {
  return <PagedList contentContainerStyle={PADDING} {...props} />
}
