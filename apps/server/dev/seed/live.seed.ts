import type { DemoData } from './demo-data';

export async function seedLive(_demoData: DemoData): Promise<void> {}
