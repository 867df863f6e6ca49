/** Runs a command-line entry point. A failure prints its message alone and exits with status 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    const causeDescription = error.cause?.message || error.cause?.code;
    const description = error.message || error.code;
    console.error(causeDescription ? `${description}: ${causeDescription}` : description);
    process.exit(1);
  }
}
