import { buildMessage } from '@testing/tutor';

import { mergeMessages } from '../messages';

function buildMessages(positions: number[]) {
  return positions.map((position) => buildMessage({ position }));
}

it.each([
  ['prepends an older page', [2, 3], [0, 1], [0, 1, 2, 3]],
  ['keeps one copy of an overlapping message', [0, 1], [1, 2], [0, 1, 2]],
  ['drops the messages before a gap', [0, 1], [5, 6], [5, 6]],
])('mergeMessages %s', (_, existing, incoming, expectedPositions) => {
  expect(mergeMessages(buildMessages(existing), buildMessages(incoming))).toEqual(
    buildMessages(expectedPositions),
  );
});
