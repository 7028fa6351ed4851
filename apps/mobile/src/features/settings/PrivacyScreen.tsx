import type { Privacy } from '@short-video/contract/users';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { RadioGroup, SectionHeader, SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useUpdateMe } from '../profile/use-update-me';

const EVERYONE = { value: 'everyone', label: 'Everyone' } as const;
const FOLLOWERS = { value: 'followers', label: 'Followers' } as const;
const NOBODY = { value: 'nobody', label: 'Nobody' } as const;
const VISIBILITY_OPTIONS = [EVERYONE, FOLLOWERS, { value: 'only_me', label: 'Only me' }] as const;
const MESSAGE_OPTIONS = {
  adult: [EVERYONE, { ...FOLLOWERS, description: 'Messages from others wait silently in Requests.' }, NOBODY],
  teen: [FOLLOWERS, NOBODY],
};

export function PrivacyScreen(): ReactNode {
  const me = useMe();
  const update = useUpdateMe();
  // The pending change shows at once, and disappears if it fails.
  const privacy = { ...me.privacy, ...(update.isPending && update.variables.privacy) };
  const setPrivacy = (changes: Partial<Privacy>): void => update.mutate({ privacy: changes });

  return (
    <Screen title="Privacy">
      <ScrollView>
        <SwitchRow
          label="Approve new followers"
          description="People send a request, and follow you once you accept it."
          isOn={privacy.followerApproval}
          onChange={(followerApproval) => setPrivacy({ followerApproval })}
        />
        <SectionHeader title="Default audience of new posts" />
        <RadioGroup
          options={VISIBILITY_OPTIONS}
          value={privacy.postDefault}
          onChange={(postDefault) => setPrivacy({ postDefault })}
        />
        <SectionHeader title="Who can see who you follow" />
        <RadioGroup
          options={VISIBILITY_OPTIONS}
          value={privacy.followingVisibility}
          onChange={(followingVisibility) => setPrivacy({ followingVisibility })}
        />
        <SectionHeader title="Who can message you" />
        <RadioGroup
          options={MESSAGE_OPTIONS[me.ageBand]}
          value={privacy.messagePermission}
          onChange={(messagePermission) => setPrivacy({ messagePermission })}
        />
      </ScrollView>
    </Screen>
  );
}
