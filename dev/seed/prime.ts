import type { SeedContext } from './context';

export async function seedPrime(_context: SeedContext): Promise<void> {}
