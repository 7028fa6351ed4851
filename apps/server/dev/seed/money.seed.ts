import type { DemoData } from './demo-data';

export async function seedMoney(_demoData: DemoData): Promise<void> {}
