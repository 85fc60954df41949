import AsyncStorage from '@react-native-async-storage/async-storage';
import { photoFiles } from '@/db/photoFiles';
import { safeguards } from '@/db/safeguards';
import { createStorageRepository } from '@/db/storageRepository';
import { createAppStore } from './store';

export const createDeviceStore = () =>
  createAppStore({ repository: createStorageRepository(AsyncStorage, safeguards), photoFiles });
