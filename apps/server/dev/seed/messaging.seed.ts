import type { DemoData } from './demo-data';

export async function seedMessaging(_demoData: DemoData): Promise<void> {}
