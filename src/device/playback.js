export const startPlaying = (player) => player.play()
