/** The services that the entry point handed to App. */
import { createContext } from 'react';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
