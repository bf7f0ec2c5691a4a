import { useMutation } from '@tanstack/react-query'
import { queryClient } from '../api/queryClient'
import { notifyFailure } from '../utils/notify'

/** A write to the server. A failure is shown, and what is on screen is read again, since one change can alter who sees what. */
export const useChange = (mutationFn, options) => useMutation({
  mutationFn: (input) => mutationFn(input),
  onError: notifyFailure,
  onSettled: () => queryClient.invalidateQueries(),
  ...options
})
