import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ME_QUERY_KEY, useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabStrip } from '../../ui/TabStrip';
import { FollowRequestsRow } from '../follows/FollowRequests';
import { SellerListings } from '../shop/SellerListings';
import { VideoGrid } from '../videos/VideoGrid';
import { GRID_EMPTY_STATES, GRID_TABS, type GridName, useGridSource } from './profile-grids';
import { ProfileHeader } from './ProfileHeader';

export function MyProfileScreen({ isTabRoot = true }: { isTabRoot?: boolean }): ReactNode {
  const me = useMe();
  const queryClient = useQueryClient();
  const [gridName, setGridName] = useState<GridName>('posted');
  const source = useGridSource(gridName);
  const refreshMe = useCallback(() => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }), [queryClient]);
  useFocusEffect(useCallback(() => void refreshMe(), [refreshMe]));

  return (
    <Screen
      isTabRoot={isTabRoot}
      title={`@${me.handle}`}
      headerRight={
        <>
          <IconButton
            icon="qr-code-outline"
            label="QR code"
            size={22}
            onPress={() => router.push(`/users/${me.id}/qr`)}
          />
          <IconButton icon="menu" label="Settings" size={28} onPress={() => router.push('/settings')} />
        </>
      }
    >
      <VideoGrid
        source={source}
        onRefresh={refreshMe}
        emptyState={GRID_EMPTY_STATES[gridName]}
        header={
          <>
            <ProfileHeader profile={me}>
              <Button
                label="Edit profile"
                variant="secondary"
                onPress={() => router.push('/edit-profile')}
                style={styles.button}
              />
              <Button
                label="Drafts"
                icon="albums-outline"
                variant="secondary"
                onPress={() => router.push('/drafts')}
                style={styles.button}
              />
            </ProfileHeader>
            <SellerListings sellerId={me.id} />
            <FollowRequestsRow />
            <TabStrip tabs={GRID_TABS} value={gridName} onChange={setGridName} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: 150 } });
