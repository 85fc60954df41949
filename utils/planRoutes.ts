import { router } from 'expo-router';

const openEditor = (params: Record<string, string | undefined>) =>
  router.navigate({ pathname: '/plans/edit', params });

/** `crop` is the one that the grower came from. */
export const openPlanEditor = (id?: string, crop?: string) => openEditor({ id, crop });

/** A copy is only a draft until it is saved. */
export const openPlanCopy = (copy: string) => openEditor({ copy });

export const openStandardCopy = (species: string) => openEditor({ species });
export const openFedChart = (id: string) =>
  router.navigate({ pathname: '/crop/fed', params: { id } });
