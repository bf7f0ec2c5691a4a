let lastTurn = Promise.resolve()

/** The preview keeps up to three video decoders. A fourth is lent to one job at a time, until its promise settles. */
export function withSpareDecoder (work) {
  const turn = lastTurn.then(work)
  lastTurn = turn.catch(() => {})
  return turn
}
