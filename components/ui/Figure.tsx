import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Label } from './Label';

interface FigureProps {
  caption: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

export const Figure = ({ caption, value, style }: FigureProps) => (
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
