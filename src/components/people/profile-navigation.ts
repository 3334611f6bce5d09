import { router } from 'expo-router';

export function navigateToProfile(userId: string): void {
  router.navigate({ pathname: '/user/[id]', params: { id: userId } });
}
