import { createContext, use } from 'react';
import type { SignInService } from '@/lib/auth/sign-in';

/** Everything that an entry point hands to `startApp`. */
export interface AppServices {
  serverUrl: string;
  signIn: SignInService;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
