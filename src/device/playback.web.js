/** expo-video drops the promise of `play()`, which the browser rejects whenever a video is paused or removed before it starts. */
export const startPlaying = (player, view) => view.nativeRef.current.play().catch(() => {})
