import { Canvas, ColorMatrix, Image, useImage } from '@shopify/react-native-skia';
import { FILTER_NAMES } from '@short-video/contract/color-filters';
import type { ReactNode } from 'react';
import { Text } from '../../../ui/Text';
import { STICKERS } from '../overlay/stickers';
import { getSkiaColorMatrix } from '../preview/filter-layers';
import { CAN_PREVIEW_FILTERS } from '../preview/FilteredView';
import { type PanelProps, ScrollRow, Tile, TILE_SIZE } from './PanelControls';

/** Enlarges the sample, so that its transparent margin falls outside the tile. */
const SAMPLE_RECT = { x: -0.1 * TILE_SIZE, y: -0.1 * TILE_SIZE, width: 1.2 * TILE_SIZE, height: 1.2 * TILE_SIZE };

export function FilterPanel({ draft, applyEdit }: PanelProps): ReactNode {
  const sampleImage = useImage(STICKERS.landscape);
  return (
    <>
      {!CAN_PREVIEW_FILTERS && (
        <Text variant="caption" color="textMuted" isCentered>
          On this phone, the filter shows once your video is posted.
        </Text>
      )}
      <ScrollRow>
        {[undefined, ...FILTER_NAMES].map((filter) => (
          <Tile
            key={filter ?? 'none'}
            name={filter}
            isSelected={filter === draft.editState.filter}
            onPress={() => applyEdit({ filter })}
          >
            <Canvas pointerEvents="none" style={{ width: TILE_SIZE, height: TILE_SIZE }}>
              <Image image={sampleImage} rect={SAMPLE_RECT}>
                {filter && <ColorMatrix matrix={getSkiaColorMatrix(filter)} />}
              </Image>
            </Canvas>
          </Tile>
        ))}
      </ScrollRow>
    </>
  );
}
