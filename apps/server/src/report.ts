/** Logs the kind of a failure only: messages can hold ids, paths and addresses. */
export function reportFailure(activity: string, error: unknown): void {
  const { code, name } = Object(error) as { code?: string; name?: string };
  console.error(`${activity} failed: ${code ?? name ?? "unknown error"}`);
}
