import { phraseWords } from '@sotto/core/identity'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { restoreAccount } from '../../api/accounts'
import FormScroll from '../../components/FormScroll'
import Screen from '../../components/Screen'
import Button from '../../components/ui/Button'
import Text from '../../components/ui/Text'
import TextField from '../../components/ui/TextField'
import { SECRET_INPUT } from '../../consts'
import { beginSession } from '../../session'
import { messageOf } from '../../utils/notify'

const restore = async (phrase) => beginSession({ ...await restoreAccount(phrase), phrase, isConfirmed: true })

export default function Restore () {
  const [typed, setTyped] = useState('')
  const { mutate, reset, error, isPending } = useMutation({ mutationFn: restore })
  const words = phraseWords(typed)

  function type (text) {
    setTyped(text)
    reset()
  }

  return (
    <Screen title='Restore'>
      <FormScroll>
        <Text tone='muted'>Type or paste your twelve words, in order. Capitals, numbers and line breaks don’t matter.</Text>
        <TextField
          multiline
          autoFocus
          label='Recovery phrase'
          hint={`${words.length} of 12 words`}
          error={error && messageOf(error)}
          value={typed}
          onChangeText={type}
          {...SECRET_INPUT}
        />
        <Button title='Restore my identity' disabled={!words.length} isBusy={isPending} onPress={() => mutate(words.join(' '))} />
      </FormScroll>
    </Screen>
  )
}
