import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap | 'truck' | 'truck-outline';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone | 'text' | 'onPrimary';
}

// Ionicons has no truck.
function Truck({ size, color, isFilled }: { size: number; color: string; isFilled: boolean }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={1.6}
      strokeLinejoin="round"
    >
      <Path
        d="M4 16.5H1.8V5h12.4v11.5H9.4M15 16.5h-.8v-8h4.3l3.7 4.3v3.7h-1.9"
        fill={isFilled ? color : 'none'}
      />
      <Circle cx={6.7} cy={17.2} r={2.3} />
      <Circle cx={17.6} cy={17.2} r={2.3} />
    </Svg>
  );
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'neutral' }: Props) {
  const shade = useColors()[tone];
  const color = typeof shade === 'string' ? shade : shade.ink;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      {name === 'truck' || name === 'truck-outline' ? (
        <Truck size={size} color={color} isFilled={name === 'truck'} />
      ) : (
        <Ionicons name={name} size={size} color={color} />
      )}
    </View>
  );
});
