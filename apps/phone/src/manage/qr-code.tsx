import { useTexts } from '@guestlist/client/react';
import { phoneManage } from '@guestlist/messages/phone-manage';
import { palettes } from '@guestlist/theme';
import { useMemo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';
import { View } from '../kit';

const QR_SIZE = 232;
/** The blank border that scanners need, in modules. */
const QUIET_ZONE = 4;

/** Dark on light in both themes, since some cameras do not read a negative. */
export function QrCode({ text }: { text: string }): ReactElement {
  const t = useTexts(phoneManage);
  const { side, outline } = useMemo(() => {
    const modules = toQR(text);
    const width = Math.sqrt(modules.length);
    const square = (at: number): string =>
      `M${(at % width) + QUIET_ZONE} ${Math.floor(at / width) + QUIET_ZONE}h1v1h-1z`;
    return {
      side: width + QUIET_ZONE * 2,
      outline: Array.from(modules, (isDark, at) => (isDark ? square(at) : '')).join(''),
    };
  }, [text]);
  return (
    <View accessible role="img" aria-label={t('qr')} style={{ alignSelf: 'center' }}>
      <Svg width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={palettes.light.sheet} />
        <Path d={outline} fill={palettes.light.ink} />
      </Svg>
    </View>
  );
}
