import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { apiMock, buildErrorResponse, getRequestBodies } from '@testing/apiMock';
import { buildUser } from '@testing/builders';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { CodeEntryScreen } from '../CodeEntryScreen';
import { EmailEntryScreen } from '../EmailEntryScreen';

const email = 'ana@example.com';

async function submitEmail(text: string) {
  const { navigationActions } = await renderScreen(EmailEntryScreen);
  await userEvent.paste(screen.getByLabelText('Email address'), text);
  await pressTexts('Send code');
  return navigationActions;
}

async function pasteCode(text: string) {
  await renderScreen(CodeEntryScreen, { params: { email } });
  await userEvent.paste(screen.getByLabelText('6-digit code'), text);
}

it('opens code entry for the trimmed address', async () => {
  apiMock.onPost('/auth/code').reply(204);

  const navigationActions = await submitEmail(` ${email} `);

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      { payload: { name: 'CodeEntry', params: { email } } },
    ]),
  );
});

it('explains an invalid address', async () => {
  apiMock.onPost('/auth/code').reply(422, buildErrorResponse('invalid_request'));

  await submitEmail('ana');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an address like/);
});

it('says that sending a code needs the internet', async () => {
  apiMock.onPost('/auth/code').networkError();

  await submitEmail(email);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Needs internet/);
});

it('reports a timeout', async () => {
  apiMock.onPost('/auth/code').timeout();

  await submitEmail(email);

  expect(await screen.findByRole('alert')).toHaveTextContent(/taking too long/);
});

it('signs in with a pasted code that contains a space', async () => {
  apiMock
    .onPost('/auth/verify', { email, code: '123456', uiLanguage: 'en' })
    .reply(200, { token: 'session-token', user: buildUser() });

  await pasteCode('123 456');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('session-token'));
});

it.each([
  ['invalid_code', /isn’t right/],
  ['code_expired', /has expired/],
  ['code_locked', /Too many wrong tries/],
] as const)('explains %s', async (code, expectedMessage) => {
  apiMock.onPost('/auth/verify').reply(401, buildErrorResponse(code));

  await pasteCode('000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('replaces typed digits with an autofilled code', async () => {
  await pasteCode('98');

  await fireEventAsync.changeText(screen.getByLabelText('6-digit code'), '98123456');

  expect(getRequestBodies('/auth/verify')).toMatchObject([{ code: '123456' }]);
});

it('clears a wrong code', async () => {
  apiMock.onPost('/auth/verify').reply(401, buildErrorResponse('invalid_code'));

  await pasteCode('000000');
  await screen.findByRole('alert');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('submits the same code again after a network error', async () => {
  apiMock.onPost('/auth/verify').networkError();
  await pasteCode('123456');
  await screen.findByRole('alert');

  await pressTexts('Continue');

  expect(getRequestBodies('/auth/verify')).toMatchObject([{ code: '123456' }, { code: '123456' }]);
});

describe('a locked code', () => {
  beforeEach(async () => {
    apiMock.onPost('/auth/verify').reply(401, buildErrorResponse('code_locked'));
    await pasteCode('000000');
    await screen.findByRole('alert');
  });

  it('cannot be submitted again', () => {
    expect(screen.queryByText('Continue')).toBeNull();
  });

  it('is cleared when a new code is sent', async () => {
    apiMock.onPost('/auth/code').reply(204);

    await pressTexts('Send a new code');
    await screen.findByText('We sent you a new code.');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });
});
