import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';
import coarsePoster from '../../../../assets/sample/poster-coarse.webp';
import poster from '../../../../assets/sample/poster.webp';
import { Button } from '../../components/buttons';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useMeasuredSize, useWindowLayout } from '../../hooks/use-layout';
import { colors, radii, spacing } from '../../theme';
import { SplitView } from '../../viewer/split-view';
import type { ImportFlow } from './use-import-flow';

/** Home before the first import. */
export function Welcome({ importFlow }: { importFlow: ImportFlow }) {
  const { isSideBySide, isShort } = useWindowLayout();
  const [artSize, handleArtLayout] = useMeasuredSize();
  return (
    <ScrollView contentContainerStyle={[styles.container, isSideBySide && styles.sideBySide]}>
      <View onLayout={handleArtLayout} style={[styles.art, isSideBySide && styles.sideArt]}>
        {artSize && (
          <SplitView
            width={artSize.width}
            left={<Poster source={coarsePoster} />}
            right={<Poster source={poster} />}
          />
        )}
      </View>
      <View style={[styles.pitch, isShort && styles.shortPitch, isSideBySide && styles.sidePitch]}>
        <View style={styles.group}>
          <Text variant="title" centered={!isSideBySide}>
            No videos yet
          </Text>
          <Text color="textMuted" centered={!isSideBySide}>
            Bring in a clip to make it sharper, smoother and cleaner, up to 8K and 120 fps.
          </Text>
        </View>
        <View style={styles.group}>
          <Button icon="plus" label="Import" onPress={importFlow.openSheet} />
          <Button
            kind="secondary"
            label="Try a sample"
            isBusy={importFlow.isImporting && !importFlow.isSheetOpen}
            onPress={() => importFlow.startImport('sample')}
          />
        </View>
        <View style={styles.privacy}>
          <Icon name="lock-outline" size={16} color={colors.textMuted} />
          <Text variant="caption" color="textMuted" style={styles.privacyText}>
            Your videos never leave this device.
          </Text>
        </View>
      </View>
    </ScrollView>
  );
}

function Poster({ source }: { source: number }) {
  return <Image source={source} accessibilityLabel="" draggable={false} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'center', columnGap: '4%' },
  art: {
    flexGrow: 1,
    minHeight: 160,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  sideArt: { flexBasis: 0, aspectRatio: 1.4 },
  pitch: { width: '100%', maxWidth: 400, alignSelf: 'center', paddingVertical: spacing.xl, gap: spacing.xl },
  shortPitch: { paddingVertical: spacing.lg, gap: spacing.md },
  sidePitch: { width: '48%', maxWidth: 360 },
  group: { gap: spacing.sm },
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  privacyText: { flexShrink: 1 },
});
