import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormSheet } from './FormSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Menu {
  title: string;
  actions: MenuAction[];
}

// Route parameters are strings, so the callbacks reach the sheet through this variable.
let requestedMenu: Menu | undefined;

/** Opens a bottom sheet of actions. An entry that is `false` is left out. */
export function showActionMenu(title: string, actions: (MenuAction | false)[]): void {
  requestedMenu = { title, actions: actions.filter((action) => action !== false) };
  router.push('/sheets/menu');
}

export function ActionMenuSheet(): ReactNode {
  const [menu] = useState(requestedMenu);
  if (!menu) return <Redirect href="/" />;

  function runAction(action: MenuAction): void {
    router.back();
    action.onPress();
  }

  return (
    <FormSheet title={menu.title} isEdgeToEdge>
      {menu.actions.map((action) => (
        <ListRow key={action.label} {...action} hasChevron={false} onPress={() => runAction(action)} />
      ))}
    </FormSheet>
  );
}
