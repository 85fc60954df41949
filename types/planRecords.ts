import {
  amount,
  amountOrNull,
  flag,
  number,
  oneOf,
  optional,
  orNull,
  text,
  textOrNull,
  week,
} from './shape';

export const doseUnit = oneOf('ml', 'g');
// Teaspoons are stored as millilitres. This only says how the amount was typed, and is shown.
const inTeaspoons = optional(flag, false);
// How a dose is typed and shown. It is stored per litre.
const dosesPer = optional(oneOf('litre', 'gallon'), 'litre');

const texts = (value: unknown): value is readonly string[] =>
  Array.isArray(value) && value.every(text);
const threeNumbers = (value: unknown): value is readonly [number, number, number] =>
  Array.isArray(value) && value.length === 3 && value.every(amount);

export interface FedProduct {
  productId: string;
  amount: number;
  unit: 'ml' | 'g';
  inTeaspoons: boolean;
}

const fedProduct = (fed?: Partial<FedProduct>) =>
  text(fed?.productId) && amount(fed.amount) && doseUnit(fed.unit) && flag(fed.inTeaspoons);

export const fedProducts = (value: unknown): value is readonly FedProduct[] =>
  Array.isArray(value) && value.length > 0 && value.every(fedProduct);

/** `weeks` is null where the chart gave no length. */
export interface PlanPhase {
  name: string;
  weeks: number | null;
}

const phases = (value: unknown): value is readonly PlanPhase[] =>
  Array.isArray(value) && value.every((phase) => text(phase?.name) && orNull(week)(phase.weeks));

/** The feed that a copied row stands for, at `times` the row's dose, so an edit scales both. */
export interface Origin {
  product: string;
  /** Null for what is no feed, such as Epsom salt. */
  npk: readonly [number, number, number] | null;
  times: number;
}

function origin(value: unknown): value is Origin {
  const { product, npk, times } = Object(value);
  return text(product) && orNull(threeNumbers)(npk) && number(times) && times > 0;
}

export const planShapes = {
  products: {
    id: text,
    name: text,
    kind: oneOf('fertilizer', 'nutrient', 'additive'),
    unit: optional(doseUnit, 'ml'),
    inTeaspoons,
    // From renames and merges, so that a standard plan still finds its product.
    formerNames: optional(texts, []),
    // From the label of a grower's own feed.
    npk: optional(orNull(threeNumbers), null),
    labelDosePerL: optional(amountOrNull, null),
    dosesPer,
  },
  plans: {
    id: text,
    name: text,
    source: oneOf('custom', 'standard'),
    sourceSpeciesKey: textOrNull,
    // The product that stands in for the standard plan's feeds.
    ownFeedId: optional(textOrNull, null),
    dosesPer,
    feeds: optional(oneOf('weekly', 'everyWatering'), 'weekly'),
    // In order, those of plain water included.
    phases: optional(phases, []),
  },
  planRows: {
    id: text,
    planId: text,
    order: number,
    product: text,
    // Weeks of the crop, optionally within one phase, or weeks from that phase's first day.
    period: oneOf('cropWeeks', 'phaseWeeks'),
    phaseName: textOrNull,
    weekFrom: week,
    // Null runs to the end of the phase.
    weekTo: orNull(week),
    dosePerL: amount,
    unit: doseUnit,
    inTeaspoons,
    // Null for a product that the grower added.
    standsFor: optional(orNull(origin), null),
  },
};
