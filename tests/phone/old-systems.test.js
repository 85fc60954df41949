import { Platform } from 'react-native';
import { shadow } from '@/components/ui/theme';
import { button, startApp } from './support/app';

test('a white button has an edge on the oldest system, where Android draws no shadow', async () => {
  const isAndroid = Platform.OS === 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isAndroid ? 24 : '16.4');
  await startApp();
  expect(button('Settings')).toHaveStyle(
    isAndroid ? { borderWidth: 1 } : { boxShadow: shadow.raised },
  );
});
