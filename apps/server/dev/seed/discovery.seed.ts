import type { DemoData } from './demo-data';

export async function seedDiscovery(_demoData: DemoData): Promise<void> {}
