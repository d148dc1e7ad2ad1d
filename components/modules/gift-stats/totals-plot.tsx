import Svg, { Line, Rect } from 'react-native-svg';

import { DIRECTION_COLORS } from '@/config/gifts';
import { useTheme } from '@/hooks/use-theme';
import type { DirectionTotals } from '@/types/gifts';
import { GIFT_DIRECTIONS } from '@/utils/gifts/statistics';

const PLOT_HEIGHT = 132;
const MIN_BAR_HEIGHT = 6;
/** As shares of a column's width. */
const BAR_WIDTH = 0.3;
const BAR_OFFSETS = { received: 0.17, given: 0.53 };

interface TotalsPlotProps {
  columns: { totals: DirectionTotals }[];
  /** The amount at the top line. */
  highestKRW: number;
}

/** A pair of bars per column, over lines at zero, at half of `highestKRW` and at `highestKRW`. */
export function TotalsPlot({ columns, highestKRW }: TotalsPlotProps) {
  const { colors } = useTheme();
  const toPercent = (columnCount: number) => `${(100 * columnCount) / columns.length}%`;
  const getLineProps = (y: number) => ({ x1: 0, x2: '100%', y1: y, y2: y, stroke: colors.border });

  return (
    <Svg width="100%" height={PLOT_HEIGHT + 1}>
      <Line {...getLineProps(0.5)} strokeDasharray={[4, 4]} />
      <Line {...getLineProps(PLOT_HEIGHT / 2 + 0.5)} strokeDasharray={[4, 4]} />
      <Line {...getLineProps(PLOT_HEIGHT + 0.5)} />
      {columns.map(({ totals }, columnIndex) =>
        GIFT_DIRECTIONS.filter((direction) => totals[direction] > 0).map((direction) => {
          const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * totals[direction]) / highestKRW);
          return (
            <Rect
              key={`${columnIndex}-${direction}`}
              x={toPercent(columnIndex + BAR_OFFSETS[direction])}
              y={PLOT_HEIGHT - height}
              width={toPercent(BAR_WIDTH)}
              height={height}
              rx={3}
              fill={colors[DIRECTION_COLORS[direction]]}
            />
          );
        }),
      )}
    </Svg>
  );
}
