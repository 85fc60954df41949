import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Label } from '@/components/ui/Label';
import { colors, statusColors } from '@/components/ui/theme';
import { STATUS_WORDS, type Status } from '@/rules/watering/status';

const mark = (d: string, stroke = colors.white) => (
  <Path
    d={d}
    fill="none"
    stroke={stroke}
    strokeWidth={2.8}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
);

// A circle, a triangle, a drop and a square, so that the status reads without its colour.
const SHAPES: Record<Status, ReactElement> = {
  ok: (
    <>
      <Circle cx={16} cy={16} r={14} />
      {mark('M9.5 16.5l4.5 4.5 8.5-9.5')}
    </>
  ),
  soon: (
    <>
      <Path d="M13.4 3.6a3 3 0 0 1 5.2 0l12 21.4a3 3 0 0 1-2.6 4.5H4A3 3 0 0 1 1.4 25z" />
      {mark('M15 12.5v8.5l5 3')}
    </>
  ),
  now: (
    <>
      <Path d="M16 .5C20 6 27.5 12.5 27.5 20a11.5 11.5 0 0 1-23 0C4.5 12.5 12 6 16 .5z" />
      {mark('M16 12v8M16 25v.1')}
    </>
  ),
  unknown: (
    <>
      <Rect x={3} y={3} width={26} height={26} rx={5} fill={colors.border} />
      {mark('M12 12.5a4 4 0 1 1 6 3.5c-1.3.7-2 1.4-2 2.7M16 23.5v.1', colors.muted)}
    </>
  ),
};

export const StatusIcon = ({ status, size = 32 }: { status: Status; size?: number }) => (
  <View accessible role="img" aria-label={`Status: ${STATUS_WORDS[status]}`}>
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <G fill={statusColors[status]}>{SHAPES[status]}</G>
    </Svg>
  </View>
);

export const StatusWord = ({ status }: { status: Status }) => (
  <Label kind="strong" color={statusColors[status]}>
    {STATUS_WORDS[status]}
  </Label>
);
