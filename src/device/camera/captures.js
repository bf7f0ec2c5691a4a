import { File } from 'expo-file-system'

/** The cameras write into the cache, where private footage would outlast its draft and a sign-out. */
export const dropCapture = ({ uri }) => new File(uri).delete()
