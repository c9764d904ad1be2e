import { screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@testing/apiMock';
import { buildEnrollment } from '@testing/builders';
import { pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { LanguagePickScreen } from '../LanguagePickScreen';

it('requires a goal', async () => {
  await renderScreen(LanguagePickScreen);

  await pressTexts('German');

  expect(screen.getByRole('button', { name: 'Find my level' })).toBeDisabled();
});

it('opens placement after creating the enrollment', async () => {
  const course = { targetLang: 'de', goal: 'work' } as const;
  apiMock
    .onPost('/enrollments', course)
    .reply(200, buildEnrollment({ ...course, placementDone: false }));
  const { navigationActions } = await renderScreen(LanguagePickScreen);

  await pressTexts('German', 'Work', 'Find my level');

  await waitFor(() =>
    expect(navigationActions).toMatchObject([
      { payload: { routes: [{ name: 'Tabs' }, { name: 'Placement' }] } },
    ]),
  );
});

it('keeps the selection when the API is unreachable', async () => {
  apiMock.onPost('/enrollments').networkError();
  await renderScreen(LanguagePickScreen);

  await pressTexts('German', 'Work', 'Find my level');
  await screen.findByText(/Needs internet/);

  expect(screen.getByRole('radio', { name: 'German' })).toBeChecked();
});
