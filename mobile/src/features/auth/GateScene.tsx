import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

/** A truck at a factory's open gate. */
export function GateScene({ height }: { height: number }) {
  const { drawing, primary, amber } = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 360 230" preserveAspectRatio="xMidYMax meet">
        <Circle cx={282} cy={56} r={30} fill={drawing.sun} />
        <Path
          d="M-40 192v-76l40-22v22l40-22v22l40-22v22h26V64h16v52h30v76z"
          fill={drawing.skyline}
        />
        <Rect x={-2000} y={190} width={4360} height={40} fill={drawing.road} />
        <Line
          x1={-2000}
          y1={211}
          x2={2360}
          y2={211}
          stroke={primary.tint}
          strokeWidth={3}
          strokeDasharray="22 18"
        />
        <Rect x={88} y={104} width={122} height={70} rx={7} fill={drawing.box} />
        <Path d="M214 122h30l21 26v26h-51z" fill={drawing.cab} />
        <Path d="M223 130h17l14 18h-31z" fill={primary.tint} />
        {[116, 146, 240].map((x) => (
          <G key={x}>
            <Circle cx={x} cy={178} r={13} fill={drawing.tyre} />
            <Circle cx={x} cy={178} r={4.5} fill={drawing.sun} />
          </G>
        ))}
        <Line
          x1={322}
          y1={154}
          x2={290}
          y2={88}
          stroke={drawing.sun}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Line
          x1={322}
          y1={154}
          x2={290}
          y2={88}
          stroke={amber.ink}
          strokeWidth={7}
          strokeDasharray="10 10"
        />
        <Rect x={314} y={146} width={16} height={45} rx={4} fill={drawing.tyre} />
      </Svg>
    </View>
  );
}
