import { CHECK_WORDS, checkWordsSchema } from '@sotto/core/identity'
import { SECRET_INPUT } from '../consts'
import { useSchemaForm } from '../hooks/useSchemaForm'
import { notifyFailure } from '../utils/notify'
import Button from './ui/Button'
import FormField from './ui/FormField'

const BLANK = Object.fromEntries(CHECK_WORDS.map((position) => [`word${position}`, '']))

/** Asks for two words of the phrase, to show that it is written down. `button` holds Button's props. */
export default function CheckWordsForm ({ phrase, button, onPassed }) {
  const form = useSchemaForm(checkWordsSchema(phrase), BLANK)
  const submit = form.handleSubmit(() => onPassed().catch(notifyFailure))
  return (
    <>
      {CHECK_WORDS.map((position) => (
        <FormField key={position} form={form} name={`word${position}`} label={`Word ${position}`} onSubmitEditing={submit} {...SECRET_INPUT} />
      ))}
      <Button {...button} isBusy={form.formState.isSubmitting} onPress={submit} />
    </>
  )
}
