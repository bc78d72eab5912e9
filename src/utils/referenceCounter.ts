/** Counts the holders of a resource, so that other work can wait until there is none. */
export function createReferenceCounter() {
  const references = new Set<object>();
  const waiters: (() => void)[] = [];

  return {
    /** Returns a function that releases the reference. Calling it again has no effect. */
    acquireReference(): () => void {
      const reference = {};
      references.add(reference);
      return () => {
        references.delete(reference);
        waiters.splice(0).forEach(resolve => resolve());
      };
    },
    async waitUntilReleased(): Promise<void> {
      while (references.size > 0) {
        await new Promise<void>(resolve => waiters.push(resolve));
      }
    },
  };
}
