import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Label } from '@/components/ui/Label';
import { colors, statusColors } from '@/components/ui/theme';
import type { Dryness } from '@/rules/watering/estimate';
import type { Need } from '@/rules/watering/plantStatus';
import { NEED_WORDS } from '@/rules/watering/statusText';

export const needColors: Record<Need, string> = {
  ...statusColors,
  check: colors.water,
  archived: colors.muted,
};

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

const GREY_SQUARE = <Rect x={3} y={3} width={26} height={26} rx={5} fill={colors.border} />;

// A circle, a triangle, a drop and a square, so that the status reads without its colour.
const SHAPES: Record<Dryness | 'archived', ReactElement> = {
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
      {GREY_SQUARE}
      {mark('M12 12.5a4 4 0 1 1 6 3.5c-1.3.7-2 1.4-2 2.7M16 23.5v.1', colors.muted)}
    </>
  ),
  archived: (
    <>
      <Rect x={3} y={5} width={26} height={6} rx={2} />
      <Path d="M5 13h22v12a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3z" />
      {mark('M13 18h6')}
    </>
  ),
};

// A plant to check keeps the icon of its weight, and gains a magnifying glass.
const CHECK_BADGE = (
  <G stroke={colors.white} strokeWidth={1.5} fill="none">
    <Circle cx={24.5} cy={24.5} r={7.5} fill={needColors.check} />
    <Circle cx={23.7} cy={23.7} r={2.6} />
    <Path d="M25.7 25.7l2.3 2.3" strokeLinecap="round" />
  </G>
);

// A stroke as wide as its circle draws a slice, which grows clockwise from the top.
const SLICE_RADIUS = 4;
const SLICE_LENGTH = 2 * Math.PI * SLICE_RADIUS;

const dial = (share: number) => (
  <>
    {GREY_SQUARE}
    <Circle cx={16} cy={16} r={9} fill={colors.white} stroke={colors.muted} strokeWidth={1.2} />
    <Path d="M16 16V8" stroke={colors.muted} strokeWidth={1.2} />
    <Circle
      cx={16}
      cy={16}
      r={SLICE_RADIUS}
      fill="none"
      stroke={colors.muted}
      strokeWidth={2 * SLICE_RADIUS}
      strokeDasharray={[share * SLICE_LENGTH, SLICE_LENGTH]}
      transform="rotate(-90 16 16)"
    />
  </>
);

interface StatusIconProps {
  dryness: Dryness;
  need?: Need;
  /** Puts a dial in place of the question mark. */
  towardCheck?: number | null;
  size?: number;
}

export const StatusIcon = memo(function StatusIcon(props: StatusIconProps) {
  const { dryness, need, towardCheck = null, size = 32 } = props;
  const shape = need === 'archived' ? need : dryness;
  return (
    <View accessible role="img" aria-label={`Status: ${NEED_WORDS[shape]}`}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <G fill={needColors[shape]}>
          {shape === 'unknown' && towardCheck !== null ? dial(towardCheck) : SHAPES[shape]}
        </G>
        {need === 'check' && CHECK_BADGE}
      </Svg>
    </View>
  );
});

export const NeedWord = ({ need, text }: { need: Need; text?: string }) => (
  <Label kind="strong" color={needColors[need]}>
    {text ?? NEED_WORDS[need]}
  </Label>
);
