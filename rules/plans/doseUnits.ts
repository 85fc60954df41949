import { numberText, type NumberMarks } from '@/rules/input/numberText';
import type { DoseUnit } from '@/types/records';

export const amountText = (amount: number, unit: DoseUnit, marks: NumberMarks) =>
  `${numberText(amount, marks)} ${unit}`;

export const doseText = (dose: { dosePerL: number; unit: DoseUnit }, marks: NumberMarks) =>
  `${amountText(dose.dosePerL, dose.unit, marks)}/L`;
