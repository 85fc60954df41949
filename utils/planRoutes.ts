import { router } from 'expo-router';

export const openPlanEditor = (id?: string) =>
  router.navigate({ pathname: '/plans/edit', params: { id } });
