import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

declare global {
  /** Lets browser tests change controls while the page runs. */
  var hopsightControls: Record<string, { setState: (change: object) => void }> | undefined;
}

/** A group of dev-only controls, kept in localStorage as `hopsight-controls:<name>`. */
export function createControlStore<State extends object>(
  name: string,
  initialState: State,
): StoreApi<State> {
  const store = createStore<State>()(
    persist(() => initialState, { name: `hopsight-controls:${name}` }),
  );
  globalThis.hopsightControls = { ...globalThis.hopsightControls, [name]: store };
  return store;
}
