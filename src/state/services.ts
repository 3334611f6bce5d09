import { createContext, use, type ComponentType } from 'react';
import type { SignInService } from '@/lib/auth/sign-in';
import type { CallTransport, VideoSource } from '@/lib/calls/call-transport';
import type { SystemCallUi } from '@/lib/calls/system-call-ui';
import type { PushGateway } from '@/lib/notifications/push-gateway';

export interface CallVideoViewProps {
  video: VideoSource;
  isMirrored: boolean;
  /** Whether the view lies on top of another video. */
  isOverlay: boolean;
}

export interface CallServices {
  transport: CallTransport;
  /** Fills its parent with a video of `transport`. */
  VideoView: ComponentType<CallVideoViewProps>;
  systemUi: SystemCallUi;
}

/** Everything that an entry point hands to `startApp`. */
export interface AppServices {
  serverUrl: string;
  signIn: SignInService;
  calls: CallServices;
  /** Without one, only a running app announces messages and rings. */
  pushGateway: PushGateway | null;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
