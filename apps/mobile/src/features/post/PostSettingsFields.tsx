import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useMe } from '../../session/MeProvider';
import { showPermissionAlert } from '../../ui/confirm-action';
import { RadioGroup, SectionHeader, SwitchRow } from '../../ui/ListRow';
import { REMIX_OPTIONS } from '../studio/remix/remix-options';
import { useMonetization } from '../wallet/use-monetization';
import { AUDIENCE_OPTIONS } from './audience-options';
import { CaptionField } from './CaptionField';
import type { PostSettings } from './draft';
import { requestLocation } from './request-location';

const SUBSCRIBERS_OPTION = { value: 'subscribers', label: 'Subscribers', icon: 'star-outline' } as const;

export function PostSettingsFields({
  settings,
  isRemix,
  onChange,
}: {
  settings: PostSettings;
  isRemix: boolean;
  onChange: (changes: Partial<PostSettings>) => void;
}): ReactNode {
  const isAdult = useMe().ageBand === 'adult';
  const hasSubscribersOption = useMonetization().offersSubscription || settings.audience === 'subscribers';
  const locationRequest = useMutation({
    mutationFn: requestLocation,
    onSuccess: (geo) =>
      geo
        ? onChange({ geo })
        : showPermissionAlert('Location is off', 'Allow location access so people nearby can find this video.'),
  });

  return (
    <>
      <CaptionField caption={settings.caption} onChange={(caption) => onChange({ caption })} />
      <SectionHeader title="Who can watch" />
      <RadioGroup
        options={hasSubscribersOption ? [...AUDIENCE_OPTIONS, SUBSCRIBERS_OPTION] : AUDIENCE_OPTIONS}
        value={settings.audience}
        onChange={(audience) => onChange({ audience })}
      />
      <SectionHeader title="Options" />
      <SwitchRow
        icon="chatbubble-outline"
        label="Allow comments"
        isOn={settings.commentsOn}
        onChange={(commentsOn) => onChange({ commentsOn })}
      />
      {isAdult &&
        !isRemix &&
        Object.values(REMIX_OPTIONS).map(({ label, icon, setting }) => (
          <SwitchRow
            key={setting}
            icon={icon}
            label={`Allow ${label}`}
            isOn={settings[setting] ?? true}
            onChange={(isOn) => onChange({ [setting]: isOn })}
          />
        ))}
      {isAdult && (
        <SwitchRow
          icon="location-outline"
          label="Add location"
          description="People see only a rough distance"
          isOn={settings.geo !== null || locationRequest.isPending}
          onChange={(isOn) => (isOn ? locationRequest.mutate() : onChange({ geo: null }))}
        />
      )}
    </>
  );
}
