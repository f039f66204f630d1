import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../files';

export function PdfView({ uri, accessibilityLabel, onLoad, onError }: PdfViewProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.fill}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        spacing={12}
        onLoadComplete={pageCount => onLoad(pageCount)}
        onError={() => onError()}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
});
