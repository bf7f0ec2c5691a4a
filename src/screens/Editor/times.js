/** Such as 1:02.37. */
export function formatPosition (ms) {
  const hundredths = Math.round(ms / 10)
  return `${Math.floor(hundredths / 6000)}:${(hundredths % 6000 / 100).toFixed(2).padStart(5, '0')}`
}

/** Such as 2.37 s. */
export const formatSeconds = (ms) => `${Math.round(ms / 10) / 100} s`
