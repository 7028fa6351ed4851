import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { showActionMenu } from '../../../ui/ActionMenu';
import { CENTER_PLACEMENT, type OverlayItem, type TextItem } from '../edit-state';
import type { StickerName } from '../overlay/stickers';
import { PALETTE } from './PanelControls';
import type { ApplyEdit } from './use-edit-history';

const NEW_TEXT = { type: 'text', text: '', font: 'Classic', color: PALETTE.White, opacity: 1 } as const;

/** Adds, changes and deletes text and stickers. */
export function useItemEditing(items: OverlayItem[], applyEdit: ApplyEdit) {
  // All changes from one opening of the text editor share a mergeKey.
  const [textEdit, setTextEdit] = useState<{ item: TextItem; mergeKey: string }>();
  const openText = (item: TextItem): void => setTextEdit({ item, mergeKey: randomUUID() });
  const listOtherItems = ({ id }: OverlayItem): OverlayItem[] => items.filter((item) => item.id !== id);

  function changeText(item: TextItem): void {
    if (!textEdit) return;
    setTextEdit({ ...textEdit, item });
    applyEdit({ items: item.text.trim() ? [...listOtherItems(item), item] : listOtherItems(item) }, textEdit.mergeKey);
  }

  function openItem(itemId: string): void {
    const item = items.find(({ id }) => id === itemId);
    if (!item) return;
    if (item.type === 'text') return openText(item);
    showActionMenu('Sticker', [
      {
        label: 'Bring to front',
        icon: 'layers-outline',
        onPress: () => applyEdit({ items: [...listOtherItems(item), item] }),
      },
      {
        label: 'Delete sticker',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => applyEdit({ items: listOtherItems(item) }),
      },
    ]);
  }

  return {
    openTextItem: textEdit?.item,
    openItem,
    changeText,
    closeText: () => setTextEdit(undefined),
    addText: () => openText({ ...NEW_TEXT, id: randomUUID(), placement: CENTER_PLACEMENT }),
    addSticker: (sticker: StickerName) =>
      applyEdit({ items: [...items, { type: 'sticker', id: randomUUID(), sticker, placement: CENTER_PLACEMENT }] }),
  };
}
