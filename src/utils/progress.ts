/**
 * Told how far long work has come, from 0 to 1. The work awaits it, which lets the screen draw,
 * and stops where it throws.
 */
export type Progress = (fraction: number) => Promise<void>;
