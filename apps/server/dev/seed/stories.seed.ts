import type { DemoData } from './demo-data';

export async function seedStories(_demoData: DemoData): Promise<void> {}
