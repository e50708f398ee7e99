import type { Unsubscribe } from '../services/device/unsubscribe';

/**
 * Returns a function that adds a reference to a shared resource. The first
 * reference calls `acquireResource`, and removing the last one releases it.
 */
export function createReferenceCounter(
  acquireResource: () => Unsubscribe,
): () => Unsubscribe {
  const references = new Set<symbol>();
  let releaseResource: Unsubscribe;

  return function addReference() {
    if (references.size === 0) {
      releaseResource = acquireResource();
    }
    const reference = Symbol();
    references.add(reference);

    return () => {
      if (references.delete(reference) && references.size === 0) {
        releaseResource();
      }
    };
  };
}
