import { router } from 'expo-router';

type Owned = { id: string; plantId: string };
const ofPlant = ({ id, plantId }: Owned) => ({ id, plant: plantId });

export const goBack = () => router.back();
export const goHome = () => router.dismissTo('/');

export const openDuePlants = () => router.navigate('/due');
export const openCrop = (id: string) => router.navigate({ pathname: '/crop/[id]', params: { id } });
export const openCropEditor = (id?: string, location?: string) =>
  router.navigate({ pathname: '/crop/edit', params: { id, location } });
export const growAgain = (again: string) =>
  router.navigate({ pathname: '/crop/edit', params: { again } });
export const openPlant = (id: string) =>
  router.navigate({ pathname: '/plant/[id]', params: { id } });
export const openPlantEditor = (id: string) =>
  router.navigate({ pathname: '/plant/[id]/edit', params: { id } });
export const openHistory = (id: string) =>
  router.navigate({ pathname: '/plant/[id]/history', params: { id } });
export const openGallery = (id: string) =>
  router.navigate({ pathname: '/plant/[id]/gallery', params: { id } });
export const openPhoto = (photo: Owned) =>
  router.navigate({ pathname: '/photo', params: ofPlant(photo) });
export const openSpecies = (key: string) =>
  router.navigate({ pathname: '/guide/[key]', params: { key } });

/** From a removed plant's editor, past its own screen. Its crop's may not be on the stack. */
export function leavePlantFor(cropId: string) {
  goHome();
  openCrop(cropId);
}

export const openWateringLog = (plant: string) =>
  router.navigate({ pathname: '/log/water', params: { plant } });
export const openRepotting = (plant: string) =>
  router.navigate({ pathname: '/log/water', params: { plant, repotted: 'yes' } });
export const openEntry = (entry: Owned) =>
  router.navigate({ pathname: '/log/water', params: ofPlant(entry) });
export const openFeeding = (feeding: Owned) =>
  router.navigate({ pathname: '/log/feed', params: ofPlant(feeding) });
export const openNutrientLog = (params: { crop: string } | { plant: string }) =>
  router.navigate({ pathname: '/log/feed', params });

/** Whose plants a round holds. With none of these, it holds all that are due. */
export type RoundScope = {
  crop?: string;
  /** A location's id, or "all". */
  location?: string;
  /** All that are due within this many days. */
  days?: string;
};

export const openRound = (params: RoundScope) =>
  router.navigate({ pathname: '/log/round', params });

/** One plant gets the log and several get a round: of a crop, or else of all that are due. */
export function openWatering(plants: readonly { id: string }[], crop?: string) {
  if (plants.length === 1) openWateringLog(plants[0]!.id);
  else openRound({ crop });
}
