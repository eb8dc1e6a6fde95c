import type { SeedContext } from './context';

export async function seedModeration(_context: SeedContext): Promise<void> {}
