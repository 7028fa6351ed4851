import type { ServerWithFakes } from '../fake-server';
import { type AccountParams, type SignedInUser, signUpUser, uploadBytes } from '../signed-in-user';
import { createDemoImage } from './clips/demo-media';
import type { Scene } from './clips/scenes';

interface DemoAccount extends Omit<AccountParams, 'handle'> {
  bio: string;
  photo: [Scene['foreground'], Scene['palette']];
  /** Printed at start-up beside the address. */
  purpose?: string;
}

const DEMO_ACCOUNTS = {
  maya: {
    name: 'Maya Okafor',
    bio: 'Chasing first light, one ridge at a time',
    photo: ['mountains', 'sunset'],
    purpose: 'creator',
  },
  leo: { name: 'Leo Martins', bio: 'Salt water and slow mornings 🌊', photo: ['waves', 'lagoon'], purpose: 'creator' },
  yuki: { name: '佐藤 ゆき', bio: '夜の街を歩く · night walks', photo: ['city', 'night'] },
  noor: { name: 'Noor Haddad', bio: 'Balloon pilot. Up before everyone.', photo: ['balloons', 'amber'] },
  ingrid: { name: 'Ingrid Solberg', bio: 'Cabin, snow, repeat', photo: ['forest', 'dawn'] },
  dev_patel: { name: 'Dev Patel', bio: 'Tiny melodies for big views', photo: ['mountains', 'moss'] },
  'alexandria.montgomery_24': {
    name: 'Alexandria Featherstonehaugh-Montgomery the Third',
    bio: 'I write very long captions and I am not sorry about a single word of any of them',
    photo: ['city', 'sunset'],
  },
  tomas: { name: 'Tomás Rivera', bio: 'Here for the sunsets', photo: ['waves', 'amber'] },
  trailgoods: {
    name: 'Trail Goods',
    bio: 'Prints and gear for people who go outside',
    photo: ['forest', 'moss'],
    role: 'business',
    purpose: 'seller',
  },
  sam: { name: 'Sam', bio: 'Learning to animate', photo: ['balloons', 'lagoon'], ageYears: 15, purpose: 'teen' },
  morgan: {
    name: 'Morgan Lee',
    bio: 'Keeping it kind',
    photo: ['forest', 'night'],
    role: 'moderator',
    purpose: 'moderator',
  },
  ada: { name: 'Ada Novak', bio: 'I run this place', photo: ['mountains', 'dawn'], role: 'admin', purpose: 'admin' },
} satisfies Record<string, DemoAccount>;

export type DemoHandle = keyof typeof DEMO_ACCOUNTS;
export type DemoUsers = Record<DemoHandle, SignedInUser>;

const accountEntries = Object.entries<DemoAccount>(DEMO_ACCOUNTS);

export function describeDemoAccounts(): string {
  return accountEntries
    .flatMap(([handle, { purpose }]) => (purpose ? `  ${`${handle}@example.com`.padEnd(24)}${purpose}` : []))
    .join('\n');
}

export async function seedAccounts(server: ServerWithFakes): Promise<DemoUsers> {
  const users = await Promise.all(
    accountEntries.map(
      async (
        [
          handle,
          {
            bio,
            photo: [foreground, palette],
            ...account
          },
        ],
        seed,
      ) => {
        const user = await signUpUser(server.context, { handle, ...account });
        const photoUploadId = await uploadBytes(
          user.api,
          'image',
          await createDemoImage({ foreground, palette, seed }),
        );
        await user.api.updateMe({ bio, photoUploadId });
        return user;
      },
    ),
  );
  return Object.fromEntries(users.map((user) => [user.handle, user])) as DemoUsers;
}
