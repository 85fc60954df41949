import { useEffect } from 'react';
import { recoverPhotos } from '@/redux/photoImport';
import { showFailure } from '@/utils/toast';
import { useAppDispatch } from './useStore';

export function usePhotoRecovery() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(recoverPhotos).catch(showFailure), [dispatch]);
}
