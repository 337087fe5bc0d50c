import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../../services/app/services';
import type { AppState } from '../../services/app/state';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

/** `selector` must return a primitive or a reference that the store holds. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useServices().store, selector);
}

/** On a phone, a system picker or share sheet can background the app, which would interrupt the running export. */
export function useIsSystemUiBlocked(): boolean {
  const isPhone = useServices().library.saveTarget === 'photos';
  return useAppState((state) => isPhone && state.activeExport !== null);
}
