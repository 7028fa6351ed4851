import type { Sound } from '@short-video/contract/sounds';
import { Redirect } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { usePagedQuery } from '../../queries/use-paged-query';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/go-back';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { TabStrip } from '../../ui/TabStrip';
import { useSearchSources } from '../discover/discover-queries';
import { getNoResultsState } from '../discover/no-results-state';
import { NO_TRACKS_STATE, UploadTrackRow } from './MyTracksScreen';
import { getSoundPickResolver } from './pick-sound';
import { useMyTracksSource } from './sound-queries';
import { SoundRow } from './SoundRow';
import { useSoundPreview } from './use-sound-preview';

const TABS = [
  { value: 'all', label: 'All sounds' },
  { value: 'mine', label: 'Your tracks' },
] as const;

interface SoundChoicesProps {
  searchText: string;
  showsOwnTracks: boolean;
  onChoose: (sound: Sound) => void;
}

function SoundChoices({ searchText, showsOwnTracks, onChoose }: SoundChoicesProps): ReactNode {
  const myTracksSource = useMyTracksSource();
  const searchSources = useSearchSources(searchText);
  const soundsQuery = usePagedQuery(showsOwnTracks ? myTracksSource : searchSources.sounds);
  const { playingSoundId, togglePreview } = useSoundPreview();
  return (
    <PagedList
      label="Sounds"
      query={soundsQuery}
      getKey={(sound) => sound.id}
      renderItem={(sound) => (
        <SoundRow
          sound={sound}
          preview={{ isPlaying: sound.id === playingSoundId, onToggle: () => togglePreview(sound) }}
          accessory={
            <Button
              label="Use"
              isCompact
              accessibilityLabel={`Use ${sound.title}`}
              variant={sound.id === playingSoundId ? 'primary' : 'secondary'}
              onPress={() => onChoose(sound)}
            />
          }
        />
      )}
      header={showsOwnTracks ? <UploadTrackRow /> : undefined}
      emptyState={showsOwnTracks || searchText === '' ? NO_TRACKS_STATE : getNoResultsState(searchText)}
    />
  );
}

/** The screen behind `pickSound`. */
export function SoundPickerScreen(): ReactNode {
  const [resolvePick] = useState(getSoundPickResolver);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('all');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  // It has no effect after a choice, because a promise resolves once.
  useEffect(() => () => resolvePick?.(null), [resolvePick]);
  if (!resolvePick) return <Redirect href="/" />;

  return (
    <Screen title="Add sound">
      <SearchField
        label="Search sounds"
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setTab('all');
        }}
      />
      <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      <SoundChoices
        key={tab}
        searchText={searchText}
        showsOwnTracks={tab === 'mine'}
        onChoose={(sound) => {
          goBack();
          resolvePick(sound);
        }}
      />
    </Screen>
  );
}
