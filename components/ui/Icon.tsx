// Imported by path, so that this is the only icon font in the app.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { colors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 22, color = colors.icon }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
});
