import { createURL } from 'expo-linking'
import { Share } from 'react-native'

/** Offers the address of one of the app's screens. */
export const shareLink = (path) => Share.share({ message: createURL(path) })
