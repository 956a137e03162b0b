import { useColors } from '../../context/appearance';
import { Path, Svg } from './svg';

const circle = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

// Outlines on a 24-point grid.
const OUTLINES = {
  today: `${circle(12, 12, 9)}M8 12.3l2.8 2.7L16 9.5`,
  calendar:
    'M7 5h10a3 3 0 0 1 3 3v9a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V8a3 3 0 0 1 3-3zM4 10h16M8.5 3v4M15.5 3v4',
  coach: 'M6 5h12a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H9.5L4 20.5V7a2 2 0 0 1 2-2z',
  archive: 'M3.5 5h17v4h-17zM5 9v9a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9M10 13h4',
  settings: `M4 8h9M18 8h2M4 16h2M11 16h9${circle(15.5, 8, 2.5)}${circle(8.5, 16, 2.5)}`,
  more: [6, 12, 18].map((x) => circle(x, 12, 0.6)).join(''),
  check: 'M5 12.5l4.5 4.5L19 7.5',
  left: 'M14.5 6l-6 6 6 6',
  right: 'M9.5 6l6 6-6 6',
  down: 'M6 9.5l6 6 6-6',
  up: 'M12 19V5M6 11l6-6 6 6',
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  info: `${circle(12, 12, 9)}M12 11v5M12 7.9v.2`,
};

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, tone = 'text', size = 22, weight = 1.8 }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={OUTLINES[name]}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
