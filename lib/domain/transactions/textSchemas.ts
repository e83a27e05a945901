import { z } from 'zod';

const MAX_PAYEE_LENGTH = 100;
const MAX_MEMO_LENGTH = 500;

/** An imported `storedText` can exceed `maxLength`, and must not prevent an edit. */
function createTextSchema(maxLength: number, storedText = '') {
  const allowedLength = Math.max(maxLength, storedText.length);
  return z.string().trim().max(allowedLength, `Use ${allowedLength} characters or fewer.`);
}

export function createPayeeSchema(storedPayee?: string): z.ZodString {
  return createTextSchema(MAX_PAYEE_LENGTH, storedPayee);
}

export function createMemoSchema(storedMemo?: string): z.ZodString {
  return createTextSchema(MAX_MEMO_LENGTH, storedMemo);
}
