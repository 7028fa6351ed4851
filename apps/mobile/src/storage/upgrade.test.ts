/** Each fixture is the database of a released version, which every later version must open. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { videoRoutes } from '@short-video/contract/videos';
import { waitFor } from '@testing-library/react-native';
import { launchApp, pressControl } from '../../test/app-driver';
import { buildUser, buildVideo } from '../../test/builders';
import { createMockedPhone, mockRoute } from '../../test/mock-server';
import { createSqliteDatabase } from '../../test/phone';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../test/upgrade/fixtures');

describe.each(readdirSync(FIXTURES_DIRECTORY))('the database %s', (fileName) => {
  async function createUpgradedPhone() {
    const database = createSqliteDatabase();
    await database.execAsync(readFileSync(path.join(FIXTURES_DIRECTORY, fileName), 'utf8'));
    const [{ id }] = await database.getAllAsync('select account_id as id from drafts', []);
    return { ...(await createMockedPhone(buildUser({ id }))), openDatabase: async () => database };
  }

  it('has a draft that posts with its caption and its edits', async () => {
    const phone = await createUpgradedPhone();
    jest.spyOn(phone.api, 'uploadFile').mockResolvedValue();
    const createVideo = mockRoute(videoRoutes.createVideo, () => buildVideo());
    await launchApp(phone, '/drafts');

    await pressControl('Edit');
    await pressControl('Next');
    await pressControl('Post');

    await waitFor(() => expect(createVideo).toHaveBeenCalled());
    expect(createVideo.mock.lastCall[0].body).toMatchObject({
      caption: 'Sunrise #morning',
      audience: 'followers',
      editSpec: { segments: [{ speedFactor: 2 }], trim: { startSec: 1, endSec: 3 } },
    });
  });

  it('has a queued message that is sent at launch', async () => {
    const phone = await createUpgradedPhone();

    await launchApp(phone, '/drafts');

    const expectedEvent = { name: 'message:send', payload: expect.objectContaining({ body: 'See you at noon' }) };
    await waitFor(() => expect(phone.realtime.sentEvents).toContainEqual(expectedEvent));
  });
});
