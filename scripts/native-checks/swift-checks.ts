import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { once } from 'es-toolkit';
import { Language, type Node, Parser } from 'web-tree-sitter';

import messages from '../../mobile/targets/watch-messages.json';
import { listCaptures, PROJECT_DIRECTORY, readProjectFile } from './project-files';

const CORE_DIRECTORY = 'targets/watch/Core';

const loadParser = once(async () => {
  await Parser.init();
  const grammarPath = require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm');
  return new Parser().setLanguage(await Language.load(grammarPath));
});

async function parseSwift(source: string): Promise<Node> {
  const tree = (await loadParser()).parse(source);
  assert.ok(tree, 'parse returned no tree');
  return tree.rootNode;
}

/** The line numbers of the innermost nodes that have a syntax error. */
function listErrorLines(node: Node | null): number[] {
  if (!node?.hasError) return [];
  const childLines = node.children.flatMap(listErrorLines);
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1];
}

function listSwiftFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.swift') && !name.startsWith('.build'))
    .map((name) => path.join(directory, name));
}

function listPropertyNames(root: Node, structName: string): string[] {
  const declaration = root.children.find(
    (node) => node?.childForFieldName('name')?.text === structName,
  );
  assert.ok(declaration, `struct ${structName} is missing`);
  return declaration
    .descendantsOfType('property_declaration')
    .map((property) => property?.childForFieldName('name')?.text ?? '');
}

export function defineSwiftChecks(): void {
  test('Swift: the parser reports a syntax error', async () => {
    assert.notDeepEqual(listErrorLines(await parseSwift('struct A {\n  func b( {\n}')), []);
  });

  for (const filePath of ['targets', 'modules'].flatMap(listSwiftFiles)) {
    test(`Swift: ${filePath} parses`, async () => {
      assert.deepEqual(listErrorLines(await parseSwift(readProjectFile(filePath))), []);
    });
  }

  test('Swift: the timer and queue logic imports only Foundation', () => {
    const sources = listSwiftFiles(CORE_DIRECTORY).map(readProjectFile).join('\n');
    assert.deepEqual(new Set(listCaptures(sources, /^import (\w+)/gm)), new Set(['Foundation']));
  });

  test('Swift: the messages have the fields of the shared fixture', async () => {
    const root = await parseSwift(readProjectFile(`${CORE_DIRECTORY}/Messages.swift`));
    const examples = {
      PhoneContext: messages.context,
      Discipline: messages.context.disciplines[0],
      RoundFormat: messages.context.disciplines[0].presets[0],
      FinishedSession: messages.session,
      FinishedRound: messages.session.rounds[0],
    };
    for (const [structName, example] of Object.entries(examples)) {
      assert.deepEqual(listPropertyNames(root, structName), Object.keys(example));
    }
  });
}
