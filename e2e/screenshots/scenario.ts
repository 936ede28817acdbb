import type { Page } from 'playwright-core';

/** Starts from a fresh installation, and calls `capture` at each state that it reaches. */
export type Scenario = (page: Page, capture: (name: string) => Promise<void>) => Promise<void>;
