import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { CONTENT_WIDTH, PALETTES } from './canvas';

const CENTER = CONTENT_WIDTH / 2;

const BELL_PATH =
  'M0-46c-22 0-33 17-33 37 0 20-5 27-11 34-3 4 0 9 5 9h78c5 0 8-5 5-9-6-7-11-14-11-34 0-20-11-37-33-37zM-13 40a13 13 0 0 0 26 0zM7-44v-4a7 7 0 0 0-14 0v4z';
const ORBIT_RADII = [106, 138];
const PLANET_COLORS = ['#A5F3FC', '#F9A8D4', '#FDBA74', '#BEF264', '#DDD6FE'];
/** More would overlap. */
const MAX_PLANET_COUNT = 20;

/** The app's bell, circled by one dot for each course. */
export function BellOrbits({ courseCount }: { courseCount: number }): ReactNode {
  const { background, accent, muted } = PALETTES.cover;
  const planetCount = Math.min(courseCount, MAX_PLANET_COUNT);
  return (
    <Svg width={CONTENT_WIDTH} height={CONTENT_WIDTH}>
      <G transform={`translate(${CENTER} ${CENTER})`}>
        {ORBIT_RADII.map(radius => (
          <Circle key={radius} r={radius} fill="none" stroke={muted} strokeWidth={3} />
        ))}
        <Circle r={76} fill={accent} />
        <Path d={BELL_PATH} fill={background} transform="rotate(14) scale(0.85)" />
        {Array.from({ length: planetCount }, (_, index) => (
          <Circle
            key={index}
            cx={ORBIT_RADII[index % ORBIT_RADII.length]}
            r={index % 3 === 0 ? 13 : 9}
            fill={PLANET_COLORS[index % PLANET_COLORS.length]}
            transform={`rotate(${(360 * index) / planetCount - 70})`}
          />
        ))}
      </G>
    </Svg>
  );
}

const RAY_START_RADIUS = 78;
const MAX_RAY_LENGTH = 70;

/** One ray for each day, clockwise from the top. Its length is that day's class time. */
export function DayRays({ minutesByDay }: { minutesByDay: number[] }): ReactNode {
  const { accent, muted } = PALETTES.classHours;
  const maxMinutes = Math.max(...minutesByDay);
  return (
    <Svg width={CONTENT_WIDTH} height={CONTENT_WIDTH}>
      <G transform={`translate(${CENTER} ${CENTER})`}>
        <Circle r={RAY_START_RADIUS - 14} fill={accent} />
        {minutesByDay.map((minutes, index) => (
          <Line
            key={index}
            y1={-RAY_START_RADIUS}
            y2={-RAY_START_RADIUS - Math.max(4, (MAX_RAY_LENGTH * minutes) / maxMinutes)}
            stroke={minutes > 0 ? accent : muted}
            strokeWidth={Math.min(7, 340 / minutesByDay.length)}
            strokeLinecap="round"
            transform={`rotate(${(360 * index) / minutesByDay.length})`}
          />
        ))}
      </G>
    </Svg>
  );
}

/** One dot for each day. Its size is that day's study time. */
export function DayDots({ minutesByDay }: { minutesByDay: number[] }): ReactNode {
  const { accent, muted } = PALETTES.streak;
  const maxMinutes = Math.max(...minutesByDay);
  const columnCount = Math.max(7, Math.ceil(Math.sqrt(minutesByDay.length)) + 1);
  const cellSize = CONTENT_WIDTH / columnCount;
  return (
    <Svg width={CONTENT_WIDTH} height={cellSize * Math.ceil(minutesByDay.length / columnCount)}>
      {minutesByDay.map((minutes, index) => (
        <Circle
          key={index}
          cx={cellSize * ((index % columnCount) + 0.5)}
          cy={cellSize * (Math.floor(index / columnCount) + 0.5)}
          r={cellSize * (minutes > 0 ? 0.28 + (0.17 * minutes) / maxMinutes : 0.22)}
          fill={minutes > 0 ? accent : muted}
        />
      ))}
    </Svg>
  );
}

const MAX_CHECKBOX_COUNT = 100;
/** The side of one checkbox's cell, in view box units. */
const CHECKBOX_CELL_SIZE = 100;

/** One box for each task, completed ones first. */
export function Checkboxes({
  doneCount,
  totalCount,
}: {
  doneCount: number;
  totalCount: number;
}): ReactNode {
  const { background, accent, muted } = PALETTES.tasks;
  const boxCount = Math.min(totalCount, MAX_CHECKBOX_COUNT);
  const columnCount = Math.max(2, Math.ceil(Math.sqrt(boxCount)));
  const rowCount = Math.ceil(boxCount / columnCount);
  return (
    <Svg
      width={CONTENT_WIDTH}
      height={(CONTENT_WIDTH * rowCount) / columnCount}
      viewBox={`0 0 ${columnCount * CHECKBOX_CELL_SIZE} ${rowCount * CHECKBOX_CELL_SIZE}`}
    >
      {Array.from({ length: boxCount }, (_, index) => {
        const x = CHECKBOX_CELL_SIZE * ((index % columnCount) + 0.5);
        const y = CHECKBOX_CELL_SIZE * (Math.floor(index / columnCount) + 0.5);
        const isDone = index < doneCount;
        const tiltDegrees = isDone ? ((index % 3) - 1) * 6 : 0;
        return (
          <G key={index} transform={`translate(${x} ${y}) rotate(${tiltDegrees})`}>
            <Rect
              transform="translate(-42 -42)"
              width={84}
              height={84}
              rx={26}
              fill={isDone ? accent : muted}
            />
            {isDone && (
              <Path
                d="M-19 1l13 13 25-28"
                fill="none"
                stroke={background}
                strokeWidth={10}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}
