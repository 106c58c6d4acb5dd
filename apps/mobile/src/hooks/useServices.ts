/** The services that the entry point handed to App. */
import { createContext } from 'react';
import type { Services } from '../services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
