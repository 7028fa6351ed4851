import type { NotificationType } from '@short-video/contract/notifications';
import type { QueryContext } from '../../infra/database/database';

interface SettingParams {
  userId: string;
  type: NotificationType;
}

export async function listDisabledTypes({ db }: QueryContext, userId: string): Promise<NotificationType[]> {
  const rows = await db.selectFrom('disabledNotificationTypes').select('type').where('userId', '=', userId).execute();
  return rows.map((row) => row.type);
}

export async function insertDisabledType({ db }: QueryContext, setting: SettingParams): Promise<void> {
  await db
    .insertInto('disabledNotificationTypes')
    .values(setting)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteDisabledType({ db }: QueryContext, { userId, type }: SettingParams): Promise<void> {
  await db.deleteFrom('disabledNotificationTypes').where('userId', '=', userId).where('type', '=', type).execute();
}
