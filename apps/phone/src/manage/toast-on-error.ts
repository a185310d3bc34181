import { toast } from '../kit';

/** Options for a call whose failure has no field to show beside. */
export const toastOnError = { onError: ({ message }: Error): void => toast({ text: message, failed: true }) };
