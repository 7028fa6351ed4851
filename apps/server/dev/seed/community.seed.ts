import type { DemoData } from './demo-data';

export async function seedCommunity(_demoData: DemoData): Promise<void> {}
