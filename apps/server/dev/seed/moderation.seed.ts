import type { DemoData } from './demo-data';

export async function seedModeration(_demoData: DemoData): Promise<void> {}
