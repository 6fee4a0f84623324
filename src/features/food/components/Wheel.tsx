import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { COURSE_TONES, type Tone } from '@/shared/design-system/tokens';
import { joinList } from '@/shared/i18n/format';
import { Deferred } from '@/shared/runtime/Deferred';
import { FULL_TURN_DEGREES } from '../model/wheel';

const VIEW_BOX = '-150 -150 300 300';
const WHEEL_RADIUS = 138;
const LABEL_RADIUS = 128;
/** In Latin character widths. */
const MAX_LABEL_WIDTH = 14;
const WIDE_CHARACTER_PATTERN = /[\u{2E80}-\u{10FFFF}]/u;

function truncateLabel(label: string): string {
  const characters = Array.from(label);
  let width = 0;
  const overflowIndex = characters.findIndex(character => {
    width += WIDE_CHARACTER_PATTERN.test(character) ? 2 : 1;
    return width > MAX_LABEL_WIDTH;
  });
  return overflowIndex < 0 ? label : `${characters.slice(0, overflowIndex - 1).join('')}…`;
}

/** The last sector touches the first, so it never takes the first tone. */
function getSectorTone(index: number, sectorCount: number): Tone {
  const toneIndex = index % COURSE_TONES.length;
  const touchesSameTone = toneIndex === 0 && index === sectorCount - 1;
  return touchesSameTone ? 'orange' : (COURSE_TONES[toneIndex] ?? 'green');
}

/** Centered on the positive x axis, so that the label runs along the radius. */
function buildSectorPath(sectorCount: number): string {
  const x = WHEEL_RADIUS * Math.cos(Math.PI / sectorCount);
  const y = WHEEL_RADIUS * Math.sin(Math.PI / sectorCount);
  return `M0 0 L${x} ${-y} A${WHEEL_RADIUS} ${WHEEL_RADIUS} 0 0 1 ${x} ${y} Z`;
}

interface WheelProps {
  options: string[];
  rotation: Animated.Value;
  winner: string | null;
}

export function Wheel({ options, rotation, winner }: WheelProps): ReactNode {
  const { colors, text, tones } = useTheme();
  const styles = useStyles();
  const sectorDegrees = FULL_TURN_DEGREES / options.length;
  const rotate = rotation.interpolate({
    inputRange: [0, FULL_TURN_DEGREES],
    outputRange: ['0deg', '360deg'],
  });

  return (
    <View accessible role="img" aria-label={joinList(options)} style={styles.frame}>
      <Deferred>
        {() => (
          <>
            <Animated.View
              testID="wheel"
              style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
            >
              <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
                <Circle
                  r={WHEEL_RADIUS + 3}
                  fill={colors.card}
                  stroke={colors.border}
                  strokeWidth={2}
                />
                {options.map((option, index) => {
                  const { ink, tint } = tones[getSectorTone(index, options.length)];
                  return (
                    <G key={option} transform={`rotate(${(index + 0.5) * sectorDegrees - 90})`}>
                      <Path
                        d={buildSectorPath(options.length)}
                        fill={option === winner ? ink : tint}
                        stroke={colors.card}
                        strokeWidth={2}
                      />
                      <SvgText
                        transform={`translate(${LABEL_RADIUS} 4.5)`}
                        textAnchor="end"
                        fontFamily="sans-serif"
                        fontSize={13}
                        fontWeight="600"
                        fill={option === winner ? text.onAccent : ink}
                      >
                        {truncateLabel(option)}
                      </SvgText>
                    </G>
                  );
                })}
              </Svg>
            </Animated.View>
            <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
              <Circle r={18} fill={colors.card} stroke={colors.border} strokeWidth={2} />
              <Circle r={6} fill={text.main} />
              <Path
                d="M-11 -148 H11 L0 -126 Z"
                fill={text.main}
                stroke={colors.card}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </Svg>
          </>
        )}
      </Deferred>
    </View>
  );
}

const useStyles = createStyles(() => ({
  frame: { width: '100%', maxWidth: 340, aspectRatio: 1, alignSelf: 'center', overflow: 'hidden' },
}));
