export const loadPictureKit = () => import('./kit')
