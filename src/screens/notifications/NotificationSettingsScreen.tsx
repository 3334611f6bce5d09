import { useValue } from '@legendapp/state/react';
import BellRing from 'lucide-react-native/icons/bell-ring';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useEffect, useState, type ReactNode } from 'react';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { ListRow } from '@/components/layout/ListRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionHeading, SectionNote } from '@/components/layout/SectionHeading';
import type { CallScreenAccess } from '@/lib/calls/system-call-ui';
import type { NotificationPreferences } from '@/lib/notifications/app-notification';
import { isAppFocused$ } from '@/state/app-focus';
import { notificationPermission$, notificationPreferences$ } from '@/state/notifications/notification-store';
import { useServices } from '@/state/services';
import { enableSystemNotifications } from './notification-flows';

interface PreferenceRowProps {
  name: keyof NotificationPreferences;
  title: string;
  subtitle?: string;
}

function PreferenceRow({ name, ...rowProps }: PreferenceRowProps): ReactNode {
  const preferences = useValue(notificationPreferences$);
  return (
    <SwitchRow
      {...rowProps}
      isOn={preferences[name]}
      onChange={(isOn) => notificationPreferences$.set({ ...preferences, [name]: isOn })}
    />
  );
}

function PermissionRow(): ReactNode {
  const permission = useValue(notificationPermission$);
  if (permission === 'granted') return null;
  if (permission === 'unsupported')
    return <SectionNote>This browser shows notifications only inside Fernline.</SectionNote>;
  return (
    <ListRow
      icon={BellRing}
      title="Turn on notifications"
      subtitle="Hear from people while you use other apps."
      onPress={enableSystemNotifications}
    />
  );
}

function CallScreenAccessRow(): ReactNode {
  const { systemUi } = useServices().calls;
  const isAppFocused = useValue(isAppFocused$);
  const [access, setAccess] = useState<CallScreenAccess>();
  useEffect(() => {
    if (isAppFocused) void systemUi.getCallScreenAccess().then(setAccess);
  }, [systemUi, isAppFocused]);
  if (access !== 'denied') return null;
  return (
    <ListRow
      icon={PhoneIncoming}
      title="Ring on your phone's call screen"
      subtitle="Answer Fernline calls like any other."
      onPress={() => systemUi.requestCallScreenAccess()}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { pushGateway } = useServices();
  return (
    <ScrollScreen title="Notifications" backHref="/me">
      <PermissionRow />
      <CallScreenAccessRow />
      <SectionHeading>Tell me about</SectionHeading>
      <PreferenceRow name="directMessages" title="Messages" />
      <PreferenceRow name="groupMessages" title="Group messages" />
      <PreferenceRow name="missedCalls" title="Missed calls" />
      <PreferenceRow name="groupRequests" title="Invitations and join requests" />
      <PreferenceRow name="feed" title="Comments and followers" />
      <SectionHeading>Privacy</SectionHeading>
      <PreferenceRow
        name="messageText"
        title="Show message text"
        subtitle="When off, you only see who wrote."
      />
      <SectionNote>
        These settings apply to this device.
        {pushGateway === null && ' Notifications and calls reach you only while Fernline is running.'}
      </SectionNote>
    </ScrollScreen>
  );
}
