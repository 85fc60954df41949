/** An error whose message is written for the grower. */
export class Refusal extends Error {}

export const notEnoughSpace = (cause: unknown) => new Refusal('Not enough space', { cause });
