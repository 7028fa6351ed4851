import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { type PagedSource, usePagedQuery } from '../../queries/use-paged-query';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/IconButton';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { PagedList, type PagedListProps } from '../../ui/PagedList';
import { SearchField } from '../../ui/SearchField';
import { TabStrip } from '../../ui/TabStrip';
import { colors, spacing } from '../../ui/theme';
import { SoundRow } from '../sounds/SoundRow';
import { VideoGrid } from '../videos/VideoGrid';
import { useSearchSources } from './discover-queries';
import { getNoResultsState } from './no-results-state';
import { CreatorRow, HashtagRow } from './SearchRows';
import { TopResults } from './TopResults';

const TABS = [
  { value: 'top', label: 'Top' },
  { value: 'users', label: 'Users' },
  { value: 'videos', label: 'Videos' },
  { value: 'sounds', label: 'Sounds' },
  { value: 'hashtags', label: 'Tags' },
] as const;

type ResultListProps<Item> = { source: PagedSource<Item> } & Omit<PagedListProps<Item>, 'query' | 'label'>;

function ResultList<Item>({ source, ...listProps }: ResultListProps<Item>): ReactNode {
  return <PagedList label="Results" query={usePagedQuery(source)} {...listProps} />;
}

/** The parameter `tab` opens a list of trends, without the keyboard. */
export function SearchScreen(): ReactNode {
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState(TABS.find(({ value }) => value === params.tab)?.value ?? 'top');
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText.trim());
  const sources = useSearchSources(text);
  const emptyState = getNoResultsState(text);

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        <View style={styles.field}>
          <SearchField label="Search" value={typedText} onChangeText={setTypedText} autoFocus={!params.tab} />
        </View>
      </View>
      <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      <OfflineBanner />
      {tab === 'top' && <TopResults text={text} onSeeAll={setTab} />}
      {tab === 'videos' && <VideoGrid source={sources.videos} emptyState={emptyState} />}
      {tab === 'users' && (
        <ResultList
          source={sources.users}
          getKey={(creator) => creator.id}
          renderItem={(creator) => <CreatorRow creator={creator} />}
          emptyState={emptyState}
        />
      )}
      {tab === 'sounds' && (
        <ResultList
          source={sources.sounds}
          getKey={(sound) => sound.id}
          renderItem={(sound) => <SoundRow sound={sound} />}
          emptyState={emptyState}
        />
      )}
      {tab === 'hashtags' && (
        <ResultList
          source={sources.hashtags}
          getKey={(hashtag) => hashtag.name}
          renderItem={(hashtag) => <HashtagRow hashtag={hashtag} />}
          emptyState={emptyState}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  // The back button takes the place of the field's left margin.
  field: { flex: 1, marginLeft: -spacing.lg, pointerEvents: 'box-none' },
});
