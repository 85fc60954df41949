import { useNavigation } from 'expo-router';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import { createScreenStore } from '@/redux/screenStore';
import type { AppStore } from '@/redux/store';

export function ScreenProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const appStore = useStore() as AppStore;
  const [store] = useState(() => createScreenStore(appStore));
  useLayoutEffect(() => store.follow(navigation.isFocused), [store, navigation]);
  useLayoutEffect(() => navigation.addListener('focus', store.catchUp), [store, navigation]);
  return <Provider store={store}>{children}</Provider>;
}
