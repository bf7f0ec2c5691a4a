import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics'

// A device without a motor rejects, which is no reason to fail a tap.
const ignore = () => {}

export const feelTap = () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore)

export const feelTick = () => selectionAsync().catch(ignore)
