import { v7 } from 'uuid';

/**
 * Returns a time-ordered UUID, for the tables that grow with every match. Current records then share
 * a few index pages. With random ids, each write would read and log another page of every index.
 */
export function generateOrderedId(): string {
  return v7();
}
