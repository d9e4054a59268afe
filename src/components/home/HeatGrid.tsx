import Svg, { Circle, G, Rect } from 'react-native-svg';
import { colors, heatColors } from '../../constants/theme';
import type { HeatCell } from '../../domain/heatMap';
import type { Day } from '../../types/library';

const PITCH = 26;
const SQUARE = { x: 1.5, y: 1.5, width: 23, height: 23, rx: 6 };

interface Props {
  cells: readonly HeatCell[];
  weeks: number;
  today?: Day;
}

/** Draws cells to fill its parent. A dot grows with the level, so that colour is not the only sign. */
export function HeatGrid({ cells, weeks, today }: Props) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${weeks * PITCH} ${7 * PITCH}`}
    >
      {cells.map(({ day, level, week, weekday }) => (
        <G
          key={day}
          transform={`translate(${week * PITCH} ${weekday * PITCH})`}
        >
          <Rect
            {...SQUARE}
            fill={heatColors[level]}
            stroke={day === today ? colors.text : undefined}
            strokeWidth={2}
          />
          {level > 0 && (
            <Circle
              cx={PITCH / 2}
              cy={PITCH / 2}
              r={0.6 + level * 0.8}
              fill={level > 2 ? colors.ground : colors.text}
              opacity={0.4}
            />
          )}
        </G>
      ))}
    </Svg>
  );
}
