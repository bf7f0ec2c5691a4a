import { TEXT_LIMITS } from '@sotto/core/limits'
import { postDetailsSchema } from '@sotto/core/post'
import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import CoverPicker from '../../../components/CoverPicker'
import FormScroll from '../../../components/FormScroll'
import InteractionToggles from '../../../components/post/InteractionToggles'
import Button from '../../../components/ui/Button'
import FormField from '../../../components/ui/FormField'
import { saveDraft } from '../../../drafts/store'
import { useSchemaForm } from '../../../hooks/useSchemaForm'
import { queuePost } from '../../../outbox/posts'
import { themedStyles } from '../../../theme'
import { notifyFailure } from '../../../utils/notify'
import { useSources } from '../hooks/useSources'
import AudienceField from './AudienceField'
import TopicsField from './TopicsField'
import Verdict from './Verdict'

const DEFAULTS = { caption: '', topicIds: [], audience: 'friends', circleId: null, roomId: null, allowRemix: false, allowComments: true }

export default function PostForm ({ draft }) {
  const styles = useStyles()
  const [project, setProject] = useState(draft.project)
  const { limits, lost } = useSources(project)
  const form = useSchemaForm(postDetailsSchema, { ...DEFAULTS, ...draft.details })
  const { isSubmitting, isSubmitSuccessful } = form.formState

  useEffect(() => form.subscribe({
    formState: { values: true },
    callback: ({ values }) => saveDraft(draft.id, { details: values }).catch(notifyFailure)
  }), [form, draft.id])

  function setCover (cover) {
    setProject({ ...project, cover })
    saveDraft(draft.id, { project: { ...project, cover } }).catch(notifyFailure)
  }

  const post = () => form.handleSubmit(async (details) => {
    await queuePost({ id: draft.id, project }, details)
    router.dismissTo('/')
  })().catch(notifyFailure)

  return (
    <>
      <FormScroll>
        <CoverPicker draftId={draft.id} project={project} onChange={setCover} />
        <FormField multiline form={form} name='caption' label='Caption' placeholder='Say something about it' limit={TEXT_LIMITS.caption} />
        <AudienceField form={form} isLimited={limits.length > 0} />
        <InteractionToggles form={form} kind={project.kind} />
        <TopicsField form={form} />
      </FormScroll>
      <View style={styles.footer}>
        <Verdict form={form} limits={limits} lost={lost} />
        <Button title='Post' disabled={Boolean(lost)} isBusy={isSubmitting || isSubmitSuccessful} onPress={post} />
      </View>
    </>
  )
}

const useStyles = themedStyles((theme) => ({
  footer: { gap: 8, paddingHorizontal: 16, paddingVertical: 12, borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border }
}))
