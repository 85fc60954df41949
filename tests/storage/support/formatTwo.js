/** The records of the fixtures in format 2, with what later formats make of them. */
export function asMigrated({ plans, feedings, settings, ...unchanged }) {
  const phases = [
    { name: 'Grow', weeks: null },
    { name: 'Flush', weeks: 2 },
  ];
  return {
    ...unchanged,
    feedings: feedings.map(({ id, plantId, at, ...fed }) => ({ id, plantId, at, products: [fed] })),
    plans: plans.map(({ unfedPhases, ...plan }) => ({
      ...plan,
      phases: plan.id === 'bottle' ? phases.slice(0, unfedPhases ? 2 : 1) : [],
    })),
    settings: settings.map(({ growthStart, ...rest }) => ({
      ...rest,
      spring: growthStart === '09-01' ? growthStart : null,
    })),
  };
}
