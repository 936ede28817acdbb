import type { Action, AppContext } from './app-context';

/** A short message at the bottom of the screen. */
export interface Notice {
  id: string;
  message: string;
  isError?: boolean;
  undo?: Action;
}

export function showNotice({ services, store }: AppContext, notice: Omit<Notice, 'id'>): void {
  store.setState({ notice: { ...notice, id: services.createId() } });
}

export function dismissNotice({ store }: AppContext): void {
  store.setState({ notice: undefined });
}

export async function undoNotice(context: AppContext): Promise<void> {
  const { notice } = context.store.getState();
  dismissNotice(context);
  await notice?.undo?.(context);
}

// The native modules pass on the message of SQLite or of the operating system, without its code.
const FULL_DISK_MESSAGE =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export function isFullDiskError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (FULL_DISK_MESSAGE.test(error.message) || isFullDiskError(error.cause))
  );
}

export function showErrorNotice(context: AppContext, error: unknown): void {
  const message = isFullDiskError(error)
    ? 'Your phone is out of storage. Free up some space, then try again.'
    : "That didn't work. Please try again.";
  showNotice(context, { message, isError: true });
}
