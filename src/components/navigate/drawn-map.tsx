import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useFont } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';

import { createProjection, type Point, type Projection, type Size } from './map-projection';
import { listMapSymbols, type MapContent } from './map-symbols';

const NORTH_ARROW_INSET = 32;
const SCALE_BAR_INSET = 16;

/** Concentric circles around the scene, one scale bar apart. */
function DistanceRings({
  center,
  spacing,
  size,
}: {
  center: Point;
  spacing: number;
  size: Size;
}): ReactElement {
  const { colors } = useTheme();
  const ringCount = Math.ceil(Math.hypot(size.width, size.height) / spacing);
  return (
    <G fill="none" stroke={colors.control} strokeOpacity={0.25}>
      {Array.from({ length: ringCount }, (_, index) => (
        <Circle key={index} cx={center.x} cy={center.y} r={(index + 1) * spacing} />
      ))}
      <Path d={`M0 ${center.y}H${size.width}M${center.x} 0V${size.height}`} />
    </G>
  );
}

function RouteLine({ from, to }: { from: Point; to: Point }): ReactElement {
  const { colors } = useTheme();
  const endpoints = { x1: from.x, y1: from.y, x2: to.x, y2: to.y };
  return (
    <G strokeLinecap="round">
      <Line {...endpoints} stroke={colors.onRoute} strokeWidth={9} />
      <Line {...endpoints} stroke={colors.route} strokeWidth={5} />
    </G>
  );
}

function MapLabel({ x, y, text }: Point & { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor="middle"
      fontSize={12}
      fill={colors.content}
      {...useFont('semibold')}
    >
      {text}
    </SvgText>
  );
}

function NorthArrow({ x, y }: Point): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={18} fill={colors.card} />
      <Path d="M0-13 5-2 0-4.5-5-2Z" fill={colors.content} />
      <MapLabel x={0} y={11} text={t('navigate.map.northLetter')} />
    </G>
  );
}

function ScaleBar({ x, y, distanceM, width }: Point & Projection['scaleBar']): ReactElement {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={`M0-4V0H${width}V-4`} fill="none" stroke={colors.content} strokeWidth={1.5} />
      <MapLabel x={width / 2} y={-8} text={formatDistance(distanceM)} />
    </G>
  );
}

function MapDrawing({ content, size }: { content: MapContent; size: Size }): ReactElement {
  const { scene, responder } = content;
  const { colors, direction } = useTheme();
  const symbols = listMapSymbols(content, colors);
  const positions = symbols.map(({ position }) => position);
  const { projectPosition, scaleBar } = createProjection(scene, positions, size);
  const scenePoint = projectPosition(scene);
  // The back button takes the leading corner.
  const northArrowX = direction === 'rtl' ? NORTH_ARROW_INSET : size.width - NORTH_ARROW_INSET;
  return (
    <Svg width={size.width} height={size.height}>
      <DistanceRings center={scenePoint} spacing={scaleBar.width} size={size} />
      <NorthArrow x={northArrowX} y={NORTH_ARROW_INSET} />
      <ScaleBar x={SCALE_BAR_INSET} y={size.height - SCALE_BAR_INSET} {...scaleBar} />
      {responder ? <RouteLine from={projectPosition(responder)} to={scenePoint} /> : null}
      {symbols.map(({ id, position, shape }) => {
        const { x, y } = projectPosition(position);
        return (
          <G key={id} transform={`translate(${x} ${y})`}>
            {shape}
          </G>
        );
      })}
    </Svg>
  );
}

/** Fills its parent with a to-scale drawing that needs neither tiles nor a connection. */
export function DrawnMap({ content, label }: { content: MapContent; label: string }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="bg-subtle"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size ? <MapDrawing content={content} size={size} /> : null}
    </View>
  );
}
