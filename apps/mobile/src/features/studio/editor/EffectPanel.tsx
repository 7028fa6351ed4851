import { EFFECT_NAMES, type EffectName } from '@short-video/contract/effects';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../../ui/Icon';
import { type PanelProps, ScrollRow, Tile } from './PanelControls';

const EFFECT_ICONS: Record<EffectName, IconName> = {
  pulse: 'pulse',
  shake: 'move',
  flash: 'sunny',
  vignette: 'aperture',
  mirror: 'swap-horizontal',
};

export function EffectPanel({ draft, applyEdit }: PanelProps): ReactNode {
  return (
    <ScrollRow>
      {[undefined, ...EFFECT_NAMES].map((effect) => (
        <Tile
          key={effect ?? 'none'}
          name={effect}
          isSelected={effect === draft.editState.effect}
          onPress={() => applyEdit({ effect })}
        >
          <Icon name={effect ? EFFECT_ICONS[effect] : 'ban'} />
        </Tile>
      ))}
    </ScrollRow>
  );
}
