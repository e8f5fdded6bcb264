import { createStore, type StateCreator, type StoreApi, useStore } from 'zustand';

import type { Services } from '@/lib/model/services';
import { memoizeByReference } from '@/lib/util/collections';

import { useServices } from './services-context';

type StoreAccessors<State> = [
  getStore: (services: Services) => StoreApi<State>,
  useSelector: <Selection>(selector: (state: State) => Selection) => Selection,
];

/** Defines a zustand store that exists once per `Services` object. */
export function defineStore<State>(
  createState: (services: Services) => StateCreator<State>,
): StoreAccessors<State> {
  const getStore = memoizeByReference((services: Services) => createStore(createState(services)));
  return [
    getStore,
    function useSelector(selector) {
      return useStore(getStore(useServices()), selector);
    },
  ];
}
