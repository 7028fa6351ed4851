import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInterestsPrompt } from '../features/feed-controls/ChooseInterestsSheet';
import { useUnreadCount } from '../features/messaging/messaging-queries';
import { useScreenTimeReminder } from '../features/screen-time/use-screen-time-reminder';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { colors, radii, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface TabButtonProps {
  label: string;
  icon: 'home' | 'compass' | 'chatbox-ellipses' | 'person';
  href: string;
  isSelected: boolean;
  unreadCount?: number;
}

function TabButton({ label, icon, href, isSelected, unreadCount = 0 }: TabButtonProps): ReactNode {
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-valuetext={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      aria-selected={isSelected}
      onPress={() => router.navigate(href)}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      <Text variant="micro" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const unreadCount = useUnreadCount();
  const routeName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabButton label="Home" icon="home" href="/" isSelected={routeName === 'index'} />
      <TabButton label="Discover" icon="compass" href="/discover" isSelected={routeName === 'discover'} />
      <Touchable aria-label="Create" onPress={() => router.push('/create')} style={styles.tab}>
        <View style={styles.createButton}>
          <Icon name="add" size={26} color="onAccent" />
        </View>
      </Touchable>
      <TabButton
        label="Inbox"
        icon="chatbox-ellipses"
        href="/inbox"
        isSelected={routeName === 'inbox'}
        unreadCount={unreadCount}
      />
      <TabButton label="Profile" icon="person" href="/profile" isSelected={routeName === 'profile'} />
    </View>
  );
}

export function TabsLayout(): ReactNode {
  useInterestsPrompt();
  useScreenTimeReminder();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="discover" />
      <Tabs.Screen name="inbox" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: spacing.xs, left: '55%' },
  createButton: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.accent,
  },
});
