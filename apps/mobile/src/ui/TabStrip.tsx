import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

interface TabStripProps<Value extends string> {
  /** A tab with an icon shows the icon instead of its label. */
  tabs: readonly { value: Value; label: string; icon?: IconName; unreadCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  isOverVideo?: boolean;
}

export function TabStrip<Value extends string>({
  tabs,
  value,
  onChange,
  isOverVideo,
}: TabStripProps<Value>): ReactNode {
  return (
    <View role="tablist" style={[styles.strip, !isOverVideo && styles.dividedStrip]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        const color = isSelected || isOverVideo ? 'text' : 'textMuted';
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.unreadCount ? `${tab.label} (${tab.unreadCount})` : tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, !isOverVideo && styles.stretchedTab]}
          >
            {tab.icon ? (
              <Icon name={tab.icon} size={22} color={color} />
            ) : (
              <Text
                variant={isOverVideo ? 'heading' : 'label'}
                color={color}
                isOverVideo={isOverVideo}
                numberOfLines={1}
                style={[styles.label, isOverVideo && !isSelected && styles.dimmedLabel]}
              >
                {tab.label}
              </Text>
            )}
            <CountBadge count={tab.unreadCount ?? 0} />
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center' },
  dividedStrip: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  tab: {
    flexDirection: 'row',
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  stretchedTab: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  dimmedLabel: { opacity: 0.8 },
  indicator: {
    position: 'absolute',
    bottom: 0,
    width: 28,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
