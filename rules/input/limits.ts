import { PHASE_DAYS, PHASES, WEEKS } from '@/types/calendarLimits';

export const LIMITS = {
  nameLength: 80,
  noteLength: 1000,
  namesAtOnce: 200,
  waterMl: 20_000,
  weightG: 200_000,
  nutrientAmount: 5000,
  dosePerL: 1000,
  mixMl: 1_000_000,
  scalePercent: 1000,
  rhythmDays: 365,
  chartLength: 100_000,
  chartProducts: 40,
  chartWeeks: 104,
  phaseDays: PHASE_DAYS,
  phases: PHASES,
  weeks: WEEKS,
  firstDay: '1970-01-02',
  lastDay: '2199-12-31',
};
