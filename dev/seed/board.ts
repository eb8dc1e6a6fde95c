import type { SeedContext } from './context';

export async function seedBoard(_context: SeedContext): Promise<void> {}
