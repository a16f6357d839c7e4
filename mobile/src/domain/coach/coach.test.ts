import { range } from 'es-toolkit';

import { NOW } from '../../../testing/builders';
import { parseReply } from './reply-blocks';
import { buildQuestion, buildReply, listRecentTurns } from './thread';
import { hasWarningSign } from './warning-signs';

function formatBlocks(markdown) {
  return parseReply(markdown).map(({ depth, marker, spans }) => [
    depth,
    marker,
    spans.map(({ text, isBold }) => (isBold ? `<${text}>` : text)).join(''),
  ]);
}

describe('parseReply', () => {
  test('keeps bold text and nested and numbered lists', () => {
    expect(formatBlocks('**Rest** today.\n\n3. Drill\n   - **Knee** cut\n4. Spar')).toEqual([
      [0, null, '<Rest> today.'],
      [1, '3.', 'Drill'],
      [2, '•', '<Knee> cut'],
      [1, '4.', 'Spar'],
    ]);
  });

  test('reduces other Markdown to text', () => {
    expect(formatBlocks('# Plan\n\n> [Read](https://example.com) `this`\n\n---')).toEqual([
      [0, null, '<Plan>'],
      [0, null, 'Read this'],
    ]);
  });

  test('leaves symbols as written', () => {
    const text = 'S&C at ~5 to ~8, if it\'s < 7 or "easy"';
    expect(formatBlocks(text)).toEqual([[0, null, text]]);
  });
});

describe('the thread', () => {
  const question = buildQuestion('First', [], NOW);

  test('two replies to one question share an id', () => {
    expect(buildReply(question, 'One').id).toBe(buildReply(question, 'Two').id);
  });

  test('a question sorts last on a phone whose clock is behind', () => {
    const next = buildQuestion('Second', [question], new Date(0));
    expect(next.createdAt > buildReply(question, 'Late').createdAt).toBe(true);
  });

  test('the history is the last five exchanges, without unanswered questions', () => {
    const thread = range(7).flatMap((index) => [
      buildQuestion('Unanswered', [], NOW),
      { ...question, text: `Q${index}` },
      buildReply(question, `A${index}`),
    ]);
    const texts = listRecentTurns([...thread, question]).map(({ text }) => text);
    expect(texts.join(' ')).toBe('Q2 A2 Q3 A3 Q4 A4 Q5 A5 Q6 A6');
  });
});

test.each([
  ['I got knocked out on Tuesday', true],
  ['Possible CONCUSSION?', true],
  ['Dizzy since that choke', true],
  ['Head position in the knee cut', false],
  ['Kouchi gari and a rear naked choke', false],
])('hasWarningSign(%j) is %s', (text, expected) => {
  expect(hasWarningSign(text)).toBe(expected);
});
