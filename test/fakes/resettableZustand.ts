/** zustand with a `create` that records its stores, so that each launch starts with their initial state. */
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
  for (const store of stores) store.setState(store.getInitialState(), true);
}
