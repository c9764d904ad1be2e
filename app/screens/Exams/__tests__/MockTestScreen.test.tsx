import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { useToastStore } from '@/stores/toast';
import { apiMock, getRequestBodies } from '@testing/apiMock';
import { buildExamAttempt } from '@testing/exams';
import { pressLabel, pressTexts } from '@testing/interactions';
import { renderScreen } from '@testing/renderScreen';

import { MockTestScreen } from '../Prep/MockTestScreen';

const FIRST_PAGE_PATH = '/exam-attempts?examId=ielts-1&limit=4';
const attempt = buildExamAttempt();

function renderMockTest() {
  return renderScreen(MockTestScreen, { params: { examId: 'ielts-1' } });
}

beforeEach(() => {
  const { examId: id, type, title, sections } = attempt;
  apiMock.onGet('/exams').reply(200, [{ id, type, title, sections }]);
  apiMock.onGet('/exam-attempts').reply(200, [attempt]);
  apiMock.onGet(FIRST_PAGE_PATH).reply(200, [attempt]);
});

it('creates an attempt at one section', async () => {
  apiMock.onPost('/exam-attempts').reply(200, attempt);
  await renderMockTest();

  await pressTexts('Speaking', 'Continue');

  await waitFor(() =>
    expect(getRequestBodies('/exam-attempts')).toEqual([
      { examId: 'ielts-1', section: 'speaking' },
    ]),
  );
});

describe('a history of four attempts', () => {
  const attempts = range(4).map((index) =>
    buildExamAttempt({ id: `attempt-${index}`, startedAt: `${2020 - index}-06-15T12:00:00Z` }),
  );

  beforeEach(() => {
    apiMock.onGet(FIRST_PAGE_PATH).reply(200, attempts);
    apiMock.onGet(/before=2018-06-15/).reply(200, attempts.slice(3));
  });

  it('starts with the newest three', async () => {
    await renderMockTest();

    expect(await screen.findAllByText(/^Started on/)).toHaveLength(3);
  });

  it('loads the older attempt on request', async () => {
    await renderMockTest();

    await pressTexts('Show older');

    expect(await screen.findByText(/^Started on .* 2017$/)).toBeOnTheScreen();
    expect(screen.queryByText('Show older')).not.toBeOnTheScreen();
  });
});

describe('deleting an attempt', () => {
  async function confirmDeletion(): Promise<void> {
    await pressLabel('Delete attempt');
    await pressTexts('Delete attempt');
  }

  it('removes it from the history', async () => {
    apiMock.onDelete('/exam-attempts/attempt').reply(() => {
      apiMock.onGet(FIRST_PAGE_PATH).reply(200, []);
      return [204];
    });
    await renderMockTest();

    await confirmDeletion();
    await screen.findByText('What will you take?');

    expect(screen.queryByText('Your attempts')).not.toBeOnTheScreen();
  });

  it('sends no request when it is canceled', async () => {
    await renderMockTest();

    await pressLabel('Delete attempt');
    await pressTexts('Cancel');

    expect(apiMock.history.delete).toEqual([]);
  });

  it('reports a failure', async () => {
    apiMock.onDelete('/exam-attempts/attempt').networkError();
    await renderMockTest();

    await confirmDeletion();

    await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/^Needs internet/));
  });
});
