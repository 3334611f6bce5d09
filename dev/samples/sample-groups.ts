import type { SampleMembers } from './sample-members';

export async function seedSampleGroups(_members: SampleMembers): Promise<void> {}
