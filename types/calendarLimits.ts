export const PHASE_DAYS = 365;
export const PHASES = 20;
/** The weeks of the longest possible crop. */
export const WEEKS = Math.ceil((PHASE_DAYS * PHASES) / 7);
