/** A failure that the operator can fix. Its message is printed without a stack trace. */
export class OperatorError extends Error {}

export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
