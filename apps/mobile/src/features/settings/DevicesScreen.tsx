import type { Device } from '@short-video/contract/auth';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { Icon } from '../../ui/Icon';
import { ItemRow, SymbolCircle } from '../../ui/ItemRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { RemoveRowButton } from '../profile/RemoveRowButton';

const QUERY_KEY = ['devices'];

function DeviceRow({ device }: { device: Device }): ReactNode {
  const { api } = useDependencies();
  const name = device.deviceName || 'Unknown device';
  return (
    <ItemRow
      picture={
        <SymbolCircle>
          <Icon name="phone-portrait-outline" size={22} />
        </SymbolCircle>
      }
      title={name}
      subtitle={`Signed in ${dayjs(device.createdAt).format('MMM D, YYYY')}`}
      accessory={
        device.isCurrent ? (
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
        )
      }
    />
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
