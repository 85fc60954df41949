/** An error whose message is written for the grower. */
export class Refusal extends Error {
  /** What to do about it, shown under the message. */
  advice?: string;

  constructor(message?: string, options?: ErrorOptions & { advice?: string }) {
    super(message, options);
    this.advice = options?.advice;
  }
}

export const HOW_TO_MAKE_ROOM = 'Delete old crops or photos, or free up space on this device.';

export class NoRoom extends Refusal {}

export const notEnoughSpace = (cause: unknown) =>
  new NoRoom('Not enough space', { cause, advice: HOW_TO_MAKE_ROOM });

/** Gives a refusal back as a message. */
export function attempt<Value>(work: () => Value) {
  try {
    return { value: work(), error: undefined };
  } catch (error) {
    if (error instanceof Refusal) return { value: undefined, error: error.message };
    throw error;
  }
}
