import { Anchor, Avatar, Group, Text } from '@mantine/core';
import type { UserSummary } from '@short-video/contract/users';
import { IconRosetteDiscountCheckFilled } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export function UserLink({ user }: { user: UserSummary }): ReactNode {
  return (
    <Anchor component={Link} to={`/users/${user.id}`} c="inherit" underline="never" display="block" maw={260} miw={0}>
      <Group gap="sm" wrap="nowrap">
        <Avatar src={user.photoUrl} name={user.handle} color="accent" aria-hidden />
        <div style={{ minWidth: 0 }}>
          <Group gap={4} wrap="nowrap">
            <Text size="sm" fw={600} truncate>
              {user.name}
            </Text>
            {user.verified && (
              <IconRosetteDiscountCheckFilled
                title="Verified"
                size={16}
                color="var(--mantine-color-accent-4)"
                style={{ flexShrink: 0 }}
              />
            )}
          </Group>
          <Text size="xs" c="dimmed" truncate>
            @{user.handle}
          </Text>
        </div>
      </Group>
    </Anchor>
  );
}
