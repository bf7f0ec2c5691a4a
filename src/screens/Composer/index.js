import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import BlankState from '../../components/ui/BlankState'
import { readDraft } from '../../drafts/store'
import PostForm from './components/PostForm'

const NOTHING_TO_POST = {
  icon: 'film-outline',
  title: 'Nothing to post',
  message: 'This draft is empty, or it isn’t on this device.',
  actions: [{ title: 'Open Drafts', onPress: () => router.replace('/drafts') }]
}

function Body ({ query }) {
  if (query.data === undefined) return <QueryFallback query={query} />
  return query.data?.project?.clips.length ? <PostForm draft={query.data} /> : <BlankState {...NOTHING_TO_POST} />
}

export default function Composer ({ draftId }) {
  const query = useQuery({ queryKey: ['composer', draftId], queryFn: () => readDraft(draftId), gcTime: 0, staleTime: 'static' })
  return <Screen title='New post'><Body query={query} /></Screen>
}
