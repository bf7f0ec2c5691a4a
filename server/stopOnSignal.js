/** Lets work in hand finish on Ctrl-C or a stop from the system, then exits. */
export function stopOnSignal (stop) {
  let stopping
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => { stopping ??= stop().then(() => process.exit()) })
  }
}
