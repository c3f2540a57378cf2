import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { TutorialPage } from '@/config/tutorial';
import { useAppTheme } from '@/contexts/ThemeContext';

const FLOOR_PATH = 'M120 96L216 148L120 200L24 148Z';
const DOT_INDEXES = [1, 2, 3, 4, 5, 6, 7];
const FLOOR_DOTS_PATH = DOT_INDEXES.flatMap((row) =>
  DOT_INDEXES.map((column) => `M${120 + (column - row) * 12} ${96 + (column + row) * 6.5}h0.1`),
).join('');

/** An isometric room with a window and a door. */
function RoomShell(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G stroke={colors.controlBorder} strokeWidth={1.5}>
      <Path d="M24 148V80L120 28V96Z" fill={colors.controlBackground} />
      <Path d="M216 148V80L120 28V96Z" fill={colors.separator} />
      <Path d={FLOOR_PATH} fill={colors.brandTint} />
      <Path d="M52 80L92 58.3V86.3L52 108ZM72 69.2V97.2" fill={colors.cardBackground} />
      <Path d="M166 120.9V72L190 85V133.9Z" fill={colors.cardBackground} />
    </G>
  );
}

function FloorIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <RoomShell />
      <Path d={FLOOR_DOTS_PATH} stroke={colors.brand} strokeWidth={3} />
      <Rect x={100} y={146} width={40} height={72} rx={9} fill={colors.foreground} />
      <Rect x={103} y={149} width={34} height={66} rx={6} fill={colors.brandFill} />
      <Circle cx={120} cy={182} r={9} stroke={colors.onFill} strokeWidth={2} />
      <Circle cx={120} cy={182} r={2} fill={colors.onFill} />
      <Path
        d="M88 208Q70 206 56 196M58 205L56 196L65 195M152 208Q170 206 184 196M182 205L184 196L175 195"
        stroke={colors.brand}
        strokeWidth={3}
      />
    </>
  );
}

function CornersIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <RoomShell />
      <G stroke={colors.brand} strokeWidth={3}>
        <Path d="M24 148L120 96L216 148" />
        <Path d="M216 148L120 200" strokeDasharray="2 8" />
        <Ellipse cx={120} cy={200} rx={22} ry={13} />
      </G>
      <G fill={colors.brandFill} stroke={colors.onFill} strokeWidth={2.5}>
        <Circle cx={24} cy={148} r={8} />
        <Circle cx={120} cy={96} r={8} />
        <Circle cx={216} cy={148} r={8} />
      </G>
      <Circle cx={120} cy={200} r={4} fill={colors.brand} />
    </>
  );
}

function PlanIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <Rect x={40} y={78} width={160} height={120} fill={colors.brandTint} />
      <Path
        d="M144 198H40V78H200V198H180"
        stroke={colors.foreground}
        strokeWidth={7}
        strokeLinecap="butt"
        strokeLinejoin="miter"
      />
      <G stroke={colors.secondaryForeground} strokeWidth={1.5}>
        <Path d="M180 198V162A36 36 0 0 0 144 198" />
        <Path d="M37 114H43V160H37ZM40 114V160" fill={colors.cardBackground} />
      </G>
      <Path
        d="M44 50H196M44 42V66M196 42V66M39 55L49 45M191 55L201 45"
        stroke={colors.brand}
        strokeWidth={2}
      />
      <Circle cx={120} cy={50} r={15} fill={colors.brandFill} />
      <Path d="M113 50L118 55L127 45" stroke={colors.onFill} strokeWidth={3} />
    </>
  );
}

const ILLUSTRATIONS = {
  floor: FloorIllustration,
  corners: CornersIllustration,
  plan: PlanIllustration,
};

interface TutorialIllustrationProps {
  illustration: TutorialPage['illustration'];
  sizePt: number;
}

export function TutorialIllustration({
  illustration,
  sizePt,
}: TutorialIllustrationProps): ReactElement {
  const { colors } = useAppTheme();
  const Illustration = ILLUSTRATIONS[illustration];
  return (
    <Svg width={sizePt} height={sizePt} viewBox="0 0 240 240">
      <Rect width={240} height={240} rx={24} fill={colors.cardBackground} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Illustration />
      </G>
    </Svg>
  );
}
