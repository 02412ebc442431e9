import { DocumentError } from './document-error';

/** Returns a function that spends from the limit, and refuses the file once it is used up. */
export function createBudget(limit: number): (amount: number) => void {
  let left = limit;
  return (amount) => {
    left -= amount;
    if (left < 0) throw new DocumentError('file_too_complex');
  };
}
