/** A failure that the operator can fix. Its message is printed without a stack trace. */
export class OperatorError extends Error {}

export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    const isOperatorError = error instanceof OperatorError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isOperatorError ? error.message : error);
    process.exit(1);
  }
}
