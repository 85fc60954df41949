import { flag, number, numberOrNull, oneOf, optional, text, textOrNull } from './shape';

export const doseUnit = oneOf('ml', 'g');
// Teaspoons are stored as millilitres. This only says how the amount was typed, and is shown.
export const inTeaspoons = optional(flag, false);

export const planShapes = {
  products: {
    id: text,
    name: text,
    kind: oneOf('fertilizer', 'nutrient', 'additive'),
    unit: optional(doseUnit, 'ml'),
    inTeaspoons,
  },
  plans: {
    id: text,
    name: text,
    source: oneOf('custom', 'standard'),
    sourceSpeciesKey: textOrNull,
    // How doses are typed and shown. They are stored per litre.
    dosesPer: optional(oneOf('litre', 'gallon'), 'litre'),
    feeds: optional(oneOf('weekly', 'everyWatering'), 'weekly'),
  },
  planRows: {
    id: text,
    planId: text,
    order: number,
    product: text,
    // Weeks of the crop, optionally within one phase, or weeks from that phase's first day.
    period: oneOf('cropWeeks', 'phaseWeeks'),
    phaseName: textOrNull,
    weekFrom: number,
    // Null runs to the end of the phase.
    weekTo: numberOrNull,
    dosePerL: number,
    unit: doseUnit,
    inTeaspoons,
  },
};
