import { listBlockedUsersEndpoint } from '@protocol/privacy';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StatusView } from '@/components/layout/StatusView';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { ProfileRow } from '@/components/people/ProfileRow';
import { Button } from '@/components/primitives/Button';
import { useEndpointQuery } from '@/state/queries/endpoint-queries';
import { unblockUser } from './block-flows';

export function BlockedUsersScreen(): ReactNode {
  const blockedUsers = useEndpointQuery(listBlockedUsersEndpoint, {});
  return (
    <ScrollScreen title="Blocked" backHref="/settings/privacy">
      <QueryView query={blockedUsers}>
        {(profiles) =>
          profiles.length > 0 ? (
            profiles.map((profile) => (
              <ProfileRow
                key={profile.id}
                profile={profile}
                onPress={() => navigateToProfile(profile.id)}
                actions={
                  <Button
                    label="Unblock"
                    aria-label={`Unblock ${profile.displayName}`}
                    variant="leaf"
                    onPress={() => unblockUser(profile.id)}
                  />
                }
              />
            ))
          ) : (
            <StatusView
              icon={Ban}
              title="You haven't blocked anyone"
              description="You can block someone from their profile or from Chat info."
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
