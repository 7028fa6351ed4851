import type { Page } from 'playwright-core';
import type { DemoHandle } from '../../apps/server/dev/seed/accounts.seed';
import type { DemoData } from '../../apps/server/dev/seed/demo-data';

export interface TourContext extends DemoData {
  page: Page;
  /** Loads the app at a route. */
  openPath: (path: string) => Promise<void>;
  pressControl: (name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
  /** Saves the current screen at both sizes, side by side, as `screenshots/NAME.png`. */
  captureScreen: (name: string) => Promise<void>;
}

/** A walk through some screens. Each file in `tours/` exports one as `tour`. Tours share a server and run in any order. */
export interface Tour {
  /** null starts signed out. */
  handle: DemoHandle | null;
  deviceScaleFactor?: number;
  run: (context: TourContext) => Promise<void>;
}
