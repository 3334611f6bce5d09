import type { SampleMembers } from './sample-members';

export async function seedSamplePosts(_members: SampleMembers): Promise<void> {}
