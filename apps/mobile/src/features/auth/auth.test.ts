import { authRoutes } from '@short-video/contract/auth';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressControl } from '../../../test/app-driver';
import { mockError, mockRoute, openScreen } from '../../../test/mock-server';
import { serverUrlSchema } from './server-url';

it('shows an error beside an invalid email address', async () => {
  await openScreen('/', null);

  await enterText('Email', 'ada@');
  await pressControl('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it('offers a new code only after 30 seconds', async () => {
  const requestLoginCode = mockRoute(authRoutes.requestLoginCode);
  await openScreen('/code?email=ada@example.com', null);
  expect(await screen.findByRole('button', { name: /Send again in/ })).toBeDisabled();

  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await pressControl('Send again');
  dateSpy.mockRestore();

  await waitFor(() => expect(requestLoginCode).toHaveBeenCalledTimes(1));
});

it('refuses a birth date that does not exist', async () => {
  await openScreen('/age-check?signupToken=token', null);
  await enterText('Day', '31');
  await enterText('Month', '2');
  await enterText('Year', '2000');

  await pressControl('Next');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a real date/);
});

it('shows an error beside a taken username', async () => {
  mockError(authRoutes.createUser, 'handle_taken');
  await openScreen('/profile-setup?signupToken=token', null);
  await enterText('Name', 'Ada');
  await enterText('Username', 'ada');
  await pressControl('I agree to the terms', 'checkbox');

  await pressControl('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That username is taken/);
});

it.each([
  [' Videos.Example.com ', 'https://videos.example.com'],
  ['https://videos.example.com/console/', 'https://videos.example.com'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
])('reads the server address %j as %s', (text, expectedUrl) => {
  expect(serverUrlSchema.parse(text)).toBe(expectedUrl);
});
