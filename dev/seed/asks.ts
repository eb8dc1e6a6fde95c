import type { SeedContext } from './context';

export async function seedAsks(_context: SeedContext): Promise<void> {}
