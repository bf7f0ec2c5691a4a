import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { deleteAccount } from '../../api/accounts'
import FormScroll from '../../components/FormScroll'
import Screen from '../../components/Screen'
import Button from '../../components/ui/Button'
import Row from '../../components/ui/Row'
import Section from '../../components/ui/Section'
import ToggleRow from '../../components/ui/ToggleRow'
import { leaveDevice } from '../../session'
import { askToConfirm } from '../../utils/dialogs'
import { notify, notifyFailure } from '../../utils/notify'

const QUESTION = {
  title: 'Delete your account for good?',
  message: 'This can’t be undone, not even with your recovery phrase.',
  verb: 'Delete for good'
}

export default function DeleteAccount () {
  const [withRemixes, setWithRemixes] = useState(true)
  const { mutate, isPending } = useMutation({
    mutationFn: () => leaveDevice(() => deleteAccount({ withRemixes })),
    onSuccess: () => notify('Your account is deleted'),
    onError: notifyFailure
  })
  return (
    <Screen title='Delete account'>
      <FormScroll>
        <Section title='What happens'>
          <Row icon='eye-off-outline' title='Everything is hidden at once' detail='Your profile, posts, comments and files are then erased.' />
          <Row icon='people-circle-outline' title='Your rooms close' detail='Their media and comments go with them.' />
          <Row icon='chatbubbles-outline' title='Your chat messages stay' detail='They show “Deleted user”, without attachments.' />
        </Section>
        <Section>
          <ToggleRow title='Also take down remixes' detail='Deletes every post made from yours.' isOn={withRemixes} onChange={setWithRemixes} />
        </Section>
        <Button kind='danger' title='Delete my account' isBusy={isPending} onPress={async () => await askToConfirm(QUESTION) && mutate()} />
      </FormScroll>
    </Screen>
  )
}
