import { useQuery } from '@tanstack/react-query'
import { loadPictureKit } from '../device/picture/load'

/** The query for the drawing code, which is loaded when a screen first needs it. */
export const usePictureKit = () =>
  useQuery({ queryKey: ['pictureKit'], queryFn: loadPictureKit, staleTime: 'static', structuralSharing: false })
