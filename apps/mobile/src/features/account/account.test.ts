import { accountRoutes } from '@short-video/contract/account';
import { errorReportRoutes } from '@short-video/contract/error-reports';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { enterText, launchApp, pressControl } from '../../../test/app-driver';
import { buildUser } from '../../../test/builders';
import { createMockedPhone, mockError, mockRoute, openScreen } from '../../../test/mock-server';

describe('Delete account', () => {
  async function typeConfirmation(text: string) {
    await openScreen('/settings/delete-account', buildUser({ handle: 'ada' }));
    await enterText('Type ada to confirm', text);
  }

  it('stays disabled for another username', async () => {
    await typeConfirmation('adam');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('shows a failed request beside the field', async () => {
    mockError(accountRoutes.requestDeletion, 'confirmation_mismatch');
    await typeConfirmation(' @Ada ');

    await pressControl('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your username.');
  });
});

describe('Your data', () => {
  function mockExport(fields: object) {
    const time = new Date().toISOString();
    const dataExport = { id: 'id', downloadUrl: null, byteCount: null, createdAt: time, expiresAt: time, ...fields };
    mockRoute(accountRoutes.getExport, () => ({ dataExport }));
    return dataExport;
  }

  it('shows that a requested export is in progress', async () => {
    mockRoute(accountRoutes.getExport, () => ({ dataExport: null }));
    mockRoute(accountRoutes.requestExport, () => mockExport({ status: 'processing' }));
    await openScreen('/settings/export');

    await pressControl('Request my data');

    expect(await screen.findByText('Preparing your file')).toBeOnTheScreen();
  });

  it('opens a renewed download URL', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    mockExport({ status: 'ready', byteCount: 2_500_000, downloadUrl: 'https://example.com/expired.zip' });
    await openScreen('/settings/export');
    await screen.findByText(/2\.5 MB/);
    mockExport({ status: 'ready', byteCount: 2_500_000, downloadUrl: 'https://example.com/renewed.zip' });

    await pressControl('Download');

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith('https://example.com/renewed.zip'));
  });
});

describe('error reports', () => {
  async function launchWithRenderError() {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const phone = await createMockedPhone(null);
    jest.spyOn(phone, 'openDatabase').mockRejectedValueOnce(new Error('database is locked'));
    const reportError = jest.spyOn(phone.api, 'reportError').mockResolvedValue();
    await launchApp(phone);
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();
    return reportError;
  }

  it('reports a render error', async () => {
    const reportError = await launchWithRenderError();

    expect(reportError.mock.calls).toMatchObject([[{ kind: 'render', message: 'Error: database is locked' }]]);
  });

  it('starts again after a render error', async () => {
    await launchWithRenderError();

    await pressControl('Try again');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  it('reports a fatal error before the default handler ends the app', async () => {
    const reportError = mockRoute(errorReportRoutes.reportError);
    const defaultHandler = jest.fn(() => reportError.mock.lastCall?.[0].body);
    ErrorUtils.setGlobalHandler(defaultHandler);
    await openScreen('/', null);
    await screen.findByLabelText('Email');

    ErrorUtils.getGlobalHandler()(new Error('timer failed'), true);

    await waitFor(() => expect(defaultHandler).toHaveReturnedWith(expect.objectContaining({ kind: 'fatal' })));
  });
});
