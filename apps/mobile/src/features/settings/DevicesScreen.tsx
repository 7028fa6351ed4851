import type { Device } from '@short-video/contract/auth';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { Icon } from '../../ui/Icon';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { RemoveRowButton } from '../profile/RemoveRowButton';

const QUERY_KEY = ['devices'];

function DeviceRow({ device }: { device: Device }): ReactNode {
  const { api } = useDependencies();
  const name = device.deviceName || 'Unknown device';
  return (
    <View style={styles.row}>
      <Icon name="phone-portrait-outline" color="textMuted" />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">{`Signed in ${dayjs(device.createdAt).format('MMM D, YYYY')}`}</Text>
      </View>
      {device.isCurrent ? (
        <Text variant="caption" color="accent">
          This device
        </Text>
      ) : (
        <RemoveRowButton
          label="Sign out"
          confirmationMessage="It will need a new code to sign in again."
          item={{ id: device.id, name }}
          queryKey={QUERY_KEY}
          sendRequest={api.deleteSession}
        />
      )}
    </View>
  );
}

export function DevicesScreen(): ReactNode {
  const { api } = useDependencies();
  const query = usePagedQuery({ queryKey: QUERY_KEY, fetchPage: api.listDevices });
  return (
    <Screen title="Devices">
      <PagedList
        label="Devices"
        query={query}
        getKey={(device) => device.id}
        renderItem={(device) => <DeviceRow device={device} />}
        emptyState={{ icon: 'phone-portrait-outline', title: 'No devices are signed in' }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  texts: { flex: 1 },
});
