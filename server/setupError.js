/** Something the operator has to put right. Its message is one sentence that says what to do. */
export class SetupError extends Error {}

/** Runs a command-line entry point, ending with that sentence in place of a stack trace. */
export async function runCommand (main) {
  try {
    await main()
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error)
    process.exit(1)
  }
}
