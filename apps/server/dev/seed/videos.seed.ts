import { MAX_CAPTION_LENGTH, type Video } from '@short-video/contract/videos';
import pMap from 'p-map';
import { postClip } from '../signed-in-user';
import type { DemoHandle, DemoUsers } from './accounts.seed';
import { createDemoClip } from './clips/demo-media';
import type { Scene } from './clips/scenes';

/** Every third post is located near this point in Lisbon. */
export const DEMO_LOCATION = { lat: 38.72, lng: -9.14 };

const LONGEST_CAPTION = '#citylights The whole story of this evening, because you asked. '.padEnd(
  MAX_CAPTION_LENGTH,
  'We missed the last tram, walked up the wrong hill and found the best view in town. ',
);

const DEMO_POSTS: [DemoHandle, Scene['foreground'], Scene['palette'], string][] = [
  ['maya', 'mountains', 'sunset', 'Four hours uphill for six seconds of this #mountains #goldenhour'],
  ['leo', 'waves', 'lagoon', 'Sound on. Breathe in, breathe out #ocean #calm'],
  ['yuki', 'city', 'night', '終電の窓から #東京 #citylights'],
  ['noor', 'balloons', 'dawn', 'Rush hour, my way 🎈 #balloons #sunrise'],
  ['ingrid', 'forest', 'night', 'First snow at the cabin #snow #calm'],
  ['dev_patel', 'mountains', 'moss', 'Wrote this loop on the train. Use it! #lofi #mountains'],
  ['alexandria.montgomery_24', 'city', 'sunset', LONGEST_CAPTION],
  ['tomas', 'waves', 'amber', 'Nadie me creyó que no tiene filtro #atardecer #ocean'],
  ['trailgoods', 'forest', 'moss', 'Our new print, in motion #illustration #forest'],
  ['maya', 'mountains', 'dawn', 'Above the clouds with @leo #sunrise #mountains'],
  ['leo', 'waves', 'sunset', 'One more set before dark #ocean #goldenhour'],
  ['yuki', 'city', 'dawn', 'The city before it wakes up #sunrise #citylights'],
  ['noor', 'balloons', 'amber', 'Over the dunes at 6 a.m. #balloons #travel'],
  ['ingrid', 'forest', 'dawn', 'Minus twelve and worth it #snow #forest'],
  ['dev_patel', 'waves', 'night', 'A lullaby in five notes #lofi #calm'],
  ['maya', 'mountains', 'night', 'No tent tonight #stars #mountains'],
  ['tomas', 'mountains', 'amber', 'Road trip, day 9 #travel #goldenhour'],
  ['trailgoods', 'mountains', 'lagoon', 'Which colourway should we print next? #illustration'],
  ['leo', 'waves', 'dawn', 'Glass. Not a soul out here #ocean #sunrise'],
  ['yuki', 'city', 'amber', 'Rooftop, 17:42 #goldenhour #citylights'],
  ['noor', 'balloons', 'sunset', 'Last flight of the season #balloons #goldenhour'],
  ['ingrid', 'forest', 'sunset', 'The sky did this for two minutes #snow'],
  ['maya', 'forest', 'lagoon', 'Tried a new trail and got lost, happily #forest #travel'],
  ['dev_patel', 'city', 'moss', 'Beats for the commute #lofi'],
  ['alexandria.montgomery_24', 'balloons', 'night', 'A short caption, for once #stars #balloons'],
  ['tomas', 'waves', 'moss', 'Low tide #calm'],
  ['maya', 'balloons', 'lagoon', '@noor took me up! #balloons #travel'],
  ['leo', 'forest', 'amber', 'A day away from the water #forest'],
  ['yuki', 'city', 'lagoon', 'Blue hour never lasts an hour #citylights'],
  ['maya', 'waves', 'sunset', 'Rest day #ocean #calm'],
];

export function seedVideos(users: DemoUsers): Promise<Video[]> {
  return pMap(
    DEMO_POSTS,
    async ([handle, foreground, palette, caption], seed) => {
      const geo = seed % 3 === 0 ? { ...DEMO_LOCATION, lat: DEMO_LOCATION.lat + seed / 100 } : null;
      return postClip(users[handle].api, await createDemoClip({ foreground, palette, seed }), { caption, geo });
    },
    { concurrency: 3 },
  );
}
