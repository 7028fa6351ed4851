import { isStaffRole } from '@short-video/contract/staff-users';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { useServerConfig } from '../../session/use-server-config';
import { useSignOut } from '../../session/use-sign-out';
import { ListRow, SectionHeader } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

function LinkRow({ href, ...rowProps }: Omit<ComponentProps<typeof ListRow>, 'onPress'> & { href: string }): ReactNode {
  return <ListRow {...rowProps} onPress={() => router.push(href)} />;
}

export function SettingsScreen(): ReactNode {
  const me = useMe();
  const signOut = useSignOut();
  const termsUrl = useServerConfig()?.termsUrl;
  return (
    <Screen title="Settings">
      <ScrollView>
        <SectionHeader title="Tools" />
        <LinkRow icon="wallet-outline" label="Wallet" href="/wallet" />
        <LinkRow icon="stats-chart-outline" label="Analytics" href="/analytics" />
        <LinkRow icon="eye-outline" label="Story insights" href="/story-insights" />
        <LinkRow icon="musical-notes-outline" label="Your tracks" href="/sounds/mine" />
        {me.ageBand === 'adult' && (
          <LinkRow icon="pricetags-outline" label="Your listings" href={`/shop?sellerId=${me.id}`} />
        )}
        {isStaffRole(me.role) && <LinkRow icon="shield-checkmark-outline" label="Review Queue" href="/review-queue" />}

        <SectionHeader title="Privacy and notifications" />
        <LinkRow icon="lock-closed-outline" label="Privacy" href="/settings/privacy" />
        <LinkRow icon="person-add-outline" label="Follow requests" href="/follow-requests" />
        <LinkRow icon="ban-outline" label="Blocked accounts" href="/settings/blocked" />
        <LinkRow icon="notifications-outline" label="Notifications" href="/settings/notifications" />

        <SectionHeader title="Your feed" />
        <LinkRow icon="sparkles-outline" label="Your interests" href="/settings/interests" />
        <LinkRow icon="funnel-outline" label="Muted words" href="/settings/muted-words" />
        <LinkRow icon="time-outline" label="Watch history" href="/watch-history" />
        <LinkRow icon="hourglass-outline" label="Screen time" href="/settings/screen-time" />

        <SectionHeader title="Account" />
        <LinkRow icon="mail-outline" label="Email" value={me.email} href="/settings/email" />
        <LinkRow icon="phone-portrait-outline" label="Devices" href="/settings/devices" />
        <LinkRow icon="alert-circle-outline" label="Account notices" href="/notices" />
        <LinkRow icon="download-outline" label="Download your data" href="/settings/export" />
        {termsUrl !== undefined && (
          <ListRow
            icon="document-text-outline"
            label="Community terms"
            onPress={() => void openBrowserAsync(termsUrl)}
          />
        )}
        <ListRow icon="log-out-outline" label="Sign out" hasChevron={false} onPress={signOut} />
        <LinkRow icon="trash-outline" label="Delete account" isDestructive href="/settings/delete-account" />
      </ScrollView>
    </Screen>
  );
}
