import encodeBarcode from 'jsbarcode';
import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path } from 'react-native-svg';
import { Reserved } from '@/shared/design-system/Reserved';
import { Text } from '@/shared/design-system/Text';
import { RADIUS } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';

// Readers need dark bars on a light ground in either theme.
const BAR_COLOR = '#000000';
const BACKGROUND_COLOR = '#FFFFFF';
const QR_SIZE = 176;
const BARCODE_HEIGHT = 72;
const QUIET_ZONE = '0'.repeat(10);

/** One character per module, where `1` is dark. */
function encodeModules(value: string): string {
  const output: { encodings?: { data: string }[] } = {};
  encodeBarcode(output, value, { format: 'CODE128' });
  return QUIET_ZONE + (output.encodings?.[0]?.data ?? '') + QUIET_ZONE;
}

function Barcode({ value, maxWidth }: { value: string; maxWidth: number }): ReactNode {
  const modules = encodeModules(value);
  // Whole device pixels per module keep the bars sharp and their ratios exact.
  const modulePixels = Math.max(1, Math.floor((maxWidth * PixelRatio.get()) / modules.length));
  const bars = [...modules.matchAll(/1+/g)].map(
    match => `M${match.index} 0h${match[0].length}v1h-${match[0].length}z`,
  );
  return (
    <Svg
      width={(modulePixels * modules.length) / PixelRatio.get()}
      height={BARCODE_HEIGHT}
      viewBox={`0 0 ${modules.length} 1`}
      preserveAspectRatio="none"
    >
      <Path d={bars.join('')} fill={BAR_COLOR} />
    </Svg>
  );
}

export function CardCodes({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const [panelWidth, setPanelWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('library.card.codes', { studentId })}
      accessibilityIgnoresInvertColors
      onLayout={event => setPanelWidth(event.nativeEvent.layout.width)}
      style={styles.panel}
    >
      <Reserved height={QR_SIZE}>
        <QRCode
          value={studentId}
          size={QR_SIZE}
          color={BAR_COLOR}
          backgroundColor={BACKGROUND_COLOR}
        />
      </Reserved>
      <View style={styles.barcode}>
        {panelWidth > 0 && <Barcode value={studentId} maxWidth={panelWidth} />}
      </View>
      <Text variant="section" isTabular style={styles.number}>
        {studentId}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    paddingTop: 32,
    paddingBottom: 20,
    borderRadius: RADIUS.card,
    backgroundColor: BACKGROUND_COLOR,
  },
  barcode: { height: BARCODE_HEIGHT, marginTop: 32, marginBottom: 8 },
  number: { color: BAR_COLOR, letterSpacing: 3 },
});
