import { AppShell, Burger, Group, NavLink, ScrollArea, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ModalsProvider } from '@mantine/modals';
import type { User } from '@short-video/contract/users';
import type { ReactNode } from 'react';
import { Navigate, NavLink as RouterNavLink, Route, Routes } from 'react-router';
import { CasePage } from '../pages/queue/CasePage';
import { UserPage } from '../pages/users/UserPage';
import { SignOutButton } from '../session/SignOutButton';
import { Logo } from '../ui/Logo';
import { UserLink } from '../ui/UserLink';
import { navigationGroups } from './navigation-groups';

export function ConsoleLayout({ me }: { me: User }): ReactNode {
  const [isMenuOpen, menu] = useDisclosure();
  const groups = navigationGroups.filter((group) => !group.isAdminOnly || me.role === 'admin');
  const menuButton = <Burger aria-label="Menu" hiddenFrom="sm" opened={isMenuOpen} onClick={menu.toggle} />;
  return (
    <ModalsProvider>
      <AppShell padding="lg" navbar={{ width: 230, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}>
        <AppShell.Navbar p="sm">
          <Group justify="space-between" p="xs">
            <Logo />
            {menuButton}
          </Group>
          <AppShell.Section grow component={ScrollArea}>
            {groups.map(({ title, pages }) => (
              <div key={title}>
                <Text size="xs" c="dimmed" px="sm" pt="md" pb={4}>
                  {title}
                </Text>
                {pages.map(({ path, label, Icon }) => (
                  <NavLink
                    key={path}
                    component={RouterNavLink}
                    to={path}
                    label={label}
                    leftSection={<Icon size={18} />}
                    variant="light"
                    py={6}
                    bdrs="md"
                    onClick={menu.close}
                  />
                ))}
              </div>
            ))}
          </AppShell.Section>
          <Stack gap="sm" p="xs">
            <UserLink user={me} />
            <SignOutButton />
          </Stack>
        </AppShell.Navbar>
        <AppShell.Main>
          {menuButton}
          <Routes>
            {groups.flatMap(({ pages }) =>
              pages.map(({ path, Page }) => <Route key={path} path={path} element={<Page />} />),
            )}
            <Route path="/queue/:id" element={<CasePage />} />
            <Route path="/users/:id" element={<UserPage />} />
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </AppShell.Main>
      </AppShell>
    </ModalsProvider>
  );
}
