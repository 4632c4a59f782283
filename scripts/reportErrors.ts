/** Prints the result of a check, and sets a non-zero exit code unless `errors` is empty. */
export function reportErrors(checkName: string, errors: readonly string[]): void {
  if (errors.length === 0) {
    console.log(`${checkName} passed.`);
    return;
  }
  console.error([`${checkName} failed:`, ...errors].join('\n  '));
  process.exitCode = 1;
}
