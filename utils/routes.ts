// `navigate` and not `push`, so that a double tap opens a screen once.
import { router } from 'expo-router';

type Owned = { id: string; plantId: string };
const ofPlant = ({ id, plantId }: Owned) => ({ id, plant: plantId });

export const goBack = () => router.back();
export const goHome = () => router.dismissTo('/');

export const openCrop = (id: string) => router.navigate({ pathname: '/crop/[id]', params: { id } });
export const openCropEditor = (id?: string, location?: string) =>
  router.navigate({ pathname: '/crop/edit', params: { id, location } });
export const openPlant = (id: string) =>
  router.navigate({ pathname: '/plant/[id]', params: { id } });
export const openHistory = (id: string) =>
  router.navigate({ pathname: '/plant/[id]/history', params: { id } });
export const openGallery = (id: string) =>
  router.navigate({ pathname: '/plant/[id]/gallery', params: { id } });
export const openPhoto = (photo: Owned) =>
  router.navigate({ pathname: '/photo', params: ofPlant(photo) });
export const openSpecies = (key: string) =>
  router.navigate({ pathname: '/guide/[key]', params: { key } });

export const openWateringLog = (plant: string) =>
  router.navigate({ pathname: '/log/water', params: { plant } });
export const openEntry = (entry: Owned) =>
  router.navigate({ pathname: '/log/water', params: ofPlant(entry) });
export const openFeeding = (feeding: Owned) =>
  router.navigate({ pathname: '/log/feed', params: ofPlant(feeding) });
export const openNutrientLog = (params: { crop: string } | { plant: string }) =>
  router.navigate({ pathname: '/log/feed', params });

/** One plant gets the log and several get a round: of a crop, or else of all that are due. */
export function openWatering(plants: readonly { id: string }[], crop?: string) {
  if (plants.length === 1) openWateringLog(plants[0]!.id);
  else router.navigate({ pathname: '/log/round', params: { crop } });
}
