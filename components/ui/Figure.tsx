import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Label } from './Label';

interface FigureProps {
  caption: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

export const Figure = memo(function Figure({ caption, value, style }: FigureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${caption}: ${value}`}
      style={[{ maxWidth: '100%' }, style]}
    >
      <Label kind="caption">{caption}</Label>
      <Label kind="strong">{value}</Label>
    </View>
  );
});
