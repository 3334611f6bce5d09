import { listFollowersEndpoint, listFollowRequestsEndpoint } from '@protocol/social';
import type { Profile } from '@protocol/users';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { NextPageButton } from '@/components/layout/NextPageButton';
import { QueryView } from '@/components/layout/QueryView';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { StatusView } from '@/components/layout/StatusView';
import { navigateToProfile } from '@/components/people/profile-navigation';
import { ProfileRow } from '@/components/people/ProfileRow';
import { Button } from '@/components/primitives/Button';
import { usePagedQuery, type PagedQuery } from '@/state/queries/paged-queries';
import { confirmAndRemoveFollower } from './follow-flows';
import { FollowRequestButtons } from './FollowRequestButtons';

interface PeopleSectionProps {
  title: string;
  query: PagedQuery<Profile>;
  renderActions(profile: Profile): ReactNode;
}

function PeopleSection({ title, query, renderActions }: PeopleSectionProps): ReactNode {
  if (!query.data?.length) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {query.data.map((profile) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          actions={renderActions(profile)}
          onPress={() => navigateToProfile(profile.id)}
        />
      ))}
      <NextPageButton query={query} label="Show more" />
    </>
  );
}

export function FollowersScreen(): ReactNode {
  const requests = usePagedQuery(listFollowRequestsEndpoint, {});
  const followers = usePagedQuery(listFollowersEndpoint, {});
  return (
    <ScrollScreen title="Followers" backHref="/settings/privacy">
      <PeopleSection
        title="Requests"
        query={requests}
        renderActions={(profile) => <FollowRequestButtons requester={profile} />}
      />
      <QueryView query={followers}>
        {(profiles) =>
          profiles.length > 0 ? (
            <PeopleSection
              title="Following you"
              query={followers}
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
    </ScrollScreen>
  );
}
