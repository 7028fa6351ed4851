export const AUDIENCE_OPTIONS = [
  { value: 'everyone', label: 'Everyone', icon: 'earth-outline' },
  { value: 'followers', label: 'Followers', icon: 'people-outline' },
  { value: 'only_me', label: 'Only me', icon: 'lock-closed-outline' },
] as const;
