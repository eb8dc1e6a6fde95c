import type { SeedContext } from './context';

export async function seedChat(_context: SeedContext): Promise<void> {}
