import { useEffect } from 'react';
import { recoverPhoto } from '@/redux/photoImport';
import { showFailure } from '@/utils/toast';
import { useAppDispatch } from './useStore';

export function usePhotoRecovery() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(recoverPhoto).catch(showFailure), [dispatch]);
}
