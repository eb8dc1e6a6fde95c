import type { SeedContext } from './context';

export async function seedVotes(_context: SeedContext): Promise<void> {}
