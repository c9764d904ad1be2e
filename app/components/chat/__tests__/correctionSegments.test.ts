import { splitCorrection } from '../correctionSegments';

it('splits a sentence at a deletion, a replacement and an insertion', () => {
  const segments = splitCorrection({
    original: 'The he go school',
    fixed: 'he goes to school',
    reason: '',
    changes: [
      { start: 0, end: 4, replacement: '' },
      { start: 7, end: 9, replacement: 'goes' },
      { start: 10, end: 10, replacement: 'to ' },
    ],
  });

  expect(segments).toEqual([
    { kind: 'removed', text: 'The ' },
    { kind: 'unchanged', text: 'he ' },
    { kind: 'removed', text: 'go' },
    { kind: 'inserted', text: 'goes' },
    { kind: 'unchanged', text: ' ' },
    { kind: 'inserted', text: 'to ' },
    { kind: 'unchanged', text: 'school' },
  ]);
});
