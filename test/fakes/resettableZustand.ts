/** zustand with a `create` that records its stores, so that each launch starts with fresh ones. */
const zustand = jest.requireActual('zustand');
const stores = new Set();

function createRecordedStore(initializer) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

export const { useStore, createStore } = zustand;

export function create(initializer) {
  return initializer ? createRecordedStore(initializer) : createRecordedStore;
}

export function resetStores() {
  for (const store of stores) {
    // Detached first, or the reset would overwrite the stored settings.
    store.persist?.setOptions({ storage: { getItem() {}, setItem() {}, removeItem() {} } });
    store.setState(store.getInitialState(), true);
  }
}
