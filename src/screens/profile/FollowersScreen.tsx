import { listFollowersEndpoint, listFollowRequestsEndpoint } from '@protocol/social';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { NextPageButton } from '@/components/layout/NextPageButton';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StatusView } from '@/components/layout/StatusView';
import { ProfileSection } from '@/components/people/ProfileSection';
import { Button } from '@/components/primitives/Button';
import { usePagedQuery } from '@/state/queries/paged-queries';
import { confirmAndRemoveFollower } from './follow-flows';
import { FollowRequestButtons } from './FollowRequestButtons';

export function FollowersScreen(): ReactNode {
  const requests = usePagedQuery(listFollowRequestsEndpoint, {});
  const followers = usePagedQuery(listFollowersEndpoint, {});
  return (
    <ScrollScreen title="Followers" backHref="/settings/privacy">
      <ProfileSection
        title="Requests"
        profiles={requests.data ?? []}
        renderActions={(profile) => <FollowRequestButtons requester={profile} />}
      />
      <NextPageButton query={requests} label="Show more requests" />
      <QueryView query={followers}>
        {(profiles) =>
          profiles.length > 0 ? (
            <ProfileSection
              title="Following you"
              profiles={profiles}
              renderActions={(profile) => (
                <Button
                  label="Remove"
                  aria-label={`Remove ${profile.displayName}`}
                  variant="leaf"
                  onPress={() => confirmAndRemoveFollower(profile)}
                />
              )}
            />
          ) : (
            <StatusView
              icon={UsersRound}
              title="No followers yet"
              description="People can find you by your handle and follow you."
            />
          )
        }
      </QueryView>
      <NextPageButton query={followers} label="Show more followers" />
    </ScrollScreen>
  );
}
