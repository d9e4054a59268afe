import Svg, { Path } from 'react-native-svg';
import { MARK_PATH, MARK_SIZE } from '../constants/mark';
import { colors } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';

export function Mark({ size }: { size: number }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}
    >
      <Path d={MARK_PATH} fill={colors.accent} fillRule="evenodd" />
    </Svg>
  );
}

export function Logo() {
  return (
    <Row gap={4}>
      <Mark size={28} />
      <AppText role="heading" variant="heading">
        Reelember
      </AppText>
    </Row>
  );
}
