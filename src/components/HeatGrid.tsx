import Svg, { Rect } from 'react-native-svg';
import { colors, heatColors } from '../constants/theme';
import type { HeatCell } from '../domain/heatMap';
import type { Day } from '../types/library';

const PITCH = 26;
// A cell grows with its level, so that colour is not the only sign.
const SIDES = [17, 20, 21.5, 22.75, 24] as const;

interface Props {
  cells: readonly HeatCell[];
  weeks: number;
  today?: Day;
}

/** Draws cells to fill its parent. */
export function HeatGrid({ cells, weeks, today }: Props) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${weeks * PITCH} ${7 * PITCH}`}
    >
      {cells.map(({ day, level, week, weekday }) => {
        const side = SIDES[level];
        const margin = (PITCH - side) / 2;
        return (
          <Rect
            key={day}
            x={week * PITCH + margin}
            y={weekday * PITCH + margin}
            width={side}
            height={side}
            rx={side / 4}
            fill={heatColors[level]}
            stroke={day === today ? colors.text : undefined}
            strokeWidth={2}
          />
        );
      })}
    </Svg>
  );
}
