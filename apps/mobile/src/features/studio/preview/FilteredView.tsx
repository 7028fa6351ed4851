import type { FilterName } from '@short-video/contract/color-filters';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { listFilterLayers } from './filter-layers';

/** Before API level 29, Android ignores mixBlendMode, and the layers would hide the video. */
export const CAN_PREVIEW_FILTERS = Platform.OS !== 'android' || Platform.Version >= 29;

interface FilteredViewProps extends PropsWithChildren {
  filter: FilterName | undefined;
  style: StyleProp<ViewStyle>;
}

/** Applies a colour filter to native views, a playing video included. */
export function FilteredView({ filter, style, children }: FilteredViewProps): ReactNode {
  const layers = filter && CAN_PREVIEW_FILTERS ? listFilterLayers(filter) : [];
  return (
    <View style={[styles.group, style]}>
      {children}
      {layers.map((layer) => (
        <View key={layer.mixBlendMode} style={[StyleSheet.absoluteFill, layer]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { isolation: 'isolate', overflow: 'hidden' } });
